import type { ErrorObject } from 'ajv';

import { getAjv } from './validation';

const REQUIRED_MESSAGE = 'Fill this in.';

interface ObjectSchema {
  properties: Record<string, object>;
}

function describeViolation(name: string, violations: ErrorObject[], value: unknown): string {
  const lengthViolation = violations.find(({ keyword }) => keyword === 'maxLength');
  if (lengthViolation) return `Use at most ${lengthViolation.params.limit} characters.`;
  if (String(value ?? '').trim() === '') return REQUIRED_MESSAGE;
  if (name === 'email') {
    return 'Enter an e-mail like name@example.com.';
  }
  return 'This value isn’t allowed.';
}

/**
 * Checks each of `fields` against its rule in `schema`, one of the server's generated schemas,
 * and returns the messages to show beside the fields.
 */
export function getFieldErrors<Fields extends object>(
  schema: ObjectSchema,
  fields: Fields,
): Partial<Record<keyof Fields, string>> {
  const entries = Object.entries(fields).flatMap(([name, value]) => {
    const validate = getAjv().compile(schema.properties[name] ?? false);
    return validate(value) ? [] : [[name, describeViolation(name, validate.errors ?? [], value)]];
  });
  return Object.fromEntries(entries);
}

/** Returns the `fields` that differ from `initialFields`: what the user edited. */
export function pickEditedFields<Fields extends object>(
  fields: Fields,
  initialFields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== initialFields[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
