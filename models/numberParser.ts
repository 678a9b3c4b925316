import { Big } from 'big.js';

import { formatNumber, MAX_DECIMALS } from './numberFormat';

type DecimalKind = keyof typeof MAX_DECIMALS;

/** `value` is the API's decimal string. `message` is for the user, below the field. */
type ParsedDecimal =
  | { status: 'valid'; value: string }
  | {
      status: 'empty' | 'invalid' | 'negative' | 'ambiguous' | 'tooLarge' | 'tooPrecise';
      message: string;
    };

const MAX_INTEGER_DIGITS = 9;

/** The zeros of the Arabic, Persian, Devanagari, Bengali, Burmese and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits, or of two as in India; the decimal mark differs from the group mark. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** One mark before three digits, as in "1.250", can be a decimal mark or a group mark. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function convertToAscii(text: string): string {
  return text
    .trim()
    .replace(/\s/g, ' ')
    .replace(/’/g, "'")
    .replace(/٫/g, '.')
    .replace(/[^ -~]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    });
}

function getDecimalSeparator(locale: string): string {
  return formatNumber(1.5, {}, locale).includes(',') ? ',' : '.';
}

function readDecimal(text: string): Big | null {
  if (!/\d/.test(text)) return null;
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  if (ungrouped) return new Big(`0${ungrouped[1]}.${ungrouped[2] ?? ''}0`);
  const grouped = GROUPED_PATTERN.exec(text);
  return grouped ? new Big(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}0`) : null;
}

/** Returns the text for editing a stored `value`, which `parseDecimal` reads back unchanged. */
export function formatDecimalInput(value: string | null, locale: string): string {
  return value === null ? '' : new Big(value).toFixed().replace('.', getDecimalSeparator(locale));
}

/** Parses a typed number that is zero or more. */
export function parseDecimal(typedText: string, kind: DecimalKind, locale: string): ParsedDecimal {
  const text = convertToAscii(typedText);
  if (text === '') return { status: 'empty', message: 'Enter a number.' };
  if (/^[-−]/.test(text)) return { status: 'negative', message: 'This can’t be below zero.' };

  const decimal = readDecimal(text);
  if (decimal === null) {
    const example = formatDecimalInput('12.5', locale);
    return { status: 'invalid', message: `Enter a number, such as ${example}.` };
  }
  const mark = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (mark !== undefined && mark !== getDecimalSeparator(locale)) {
    const fraction = formatDecimalInput(decimal.toFixed(), locale);
    const message = `Do you mean ${text.replace(mark, '')} or ${fraction}? Type it that way.`;
    return { status: 'ambiguous', message };
  }
  if (decimal.gte(10 ** MAX_INTEGER_DIGITS)) {
    const message = `Too large: use at most ${MAX_INTEGER_DIGITS} digits before the decimals.`;
    return { status: 'tooLarge', message };
  }
  const maxDecimals = MAX_DECIMALS[kind];
  if (!decimal.round(maxDecimals).eq(decimal)) {
    const message = `Use at most ${maxDecimals} decimal ${maxDecimals === 1 ? 'place' : 'places'}.`;
    return { status: 'tooPrecise', message };
  }
  return { status: 'valid', value: decimal.toFixed() };
}
