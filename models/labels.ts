import { DEFAULT_LABELS } from '@/constants/defaultLabels';
import type { LabelKey, LabelRecord } from '@/services/api/generated/types.gen';

export interface LabelForms {
  singular: string;
  plural: string;
  /** The forms used inside a sentence. */
  lower: string;
  lowerPlural: string;
}

export type Labels = Record<LabelKey, LabelForms>;

/** Lowers each capitalised word and keeps abbreviations: "RMA Ticket" becomes "RMA ticket". */
function toSentenceForm(text: string): string {
  return text.replace(/\S+/g, (word) =>
    /^\p{Lu}\P{Lu}+$/u.test(word) ? word.toLowerCase() : word,
  );
}

function createLabelForms(singular: string, plural: string): LabelForms {
  return { singular, plural, lower: toSentenceForm(singular), lowerPlural: toSentenceForm(plural) };
}

export function createLabels(
  records: readonly Pick<LabelRecord, 'key' | 'text' | 'pluralText'>[],
): Labels {
  const entries = Object.entries(DEFAULT_LABELS).map(([key, [singular, plural]]) => {
    const record = records.find((candidate) => candidate.key === key);
    return [key, createLabelForms(record?.text ?? singular, record?.pluralText ?? plural)];
  });
  return Object.fromEntries(entries);
}

export const CHANGE_NOUN = { lower: 'change', lowerPlural: 'changes' };

/** Returns "1 job" or "3 jobs". */
export function formatCount(
  count: number,
  noun: Pick<LabelForms, 'lower' | 'lowerPlural'>,
): string {
  return `${count} ${count === 1 ? noun.lower : noun.lowerPlural}`;
}
