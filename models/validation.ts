import Ajv, { type ValidateFunction } from 'ajv';
import addFormats from 'ajv-formats';

import { FIELDS_SCHEMAS } from './fieldSchemas';
import type { Entity, Fields } from './records';

export class InvalidFieldError extends Error {
  constructor(
    readonly entity: Entity,
    readonly field: string,
    reason: string,
  ) {
    super(`${entity}.${field} ${reason}`);
    this.name = 'InvalidFieldError';
  }
}

let ajv: Ajv | undefined;
const validators = new Map<Entity, ValidateFunction>();

/** Returns the shared instance. It is created on first use, which keeps it out of start-up. */
export function getAjv(): Ajv {
  // Generated schemas need no check against the meta-schema, whose compilation is the slowest step.
  ajv ??= addFormats(new Ajv({ allErrors: true, meta: false, validateSchema: false }));
  return ajv;
}

/** Throws `InvalidFieldError` unless every one of `fields` is writable and valid. */
export function validateFields(entity: Entity, fields: Fields): void {
  const validate =
    validators.get(entity) ?? getAjv().compile({ ...FIELDS_SCHEMAS[entity], required: [] });
  validators.set(entity, validate);
  const error = validate(fields) ? undefined : validate.errors?.[0];
  if (error) {
    const field = error.params.additionalProperty ?? error.instancePath.slice(1);
    throw new InvalidFieldError(entity, field, error.message ?? 'is invalid');
  }
}

/** Like `validateFields`, and also requires the fields that a new record needs. */
export function validateCreationFields(entity: Entity, fields: Fields): void {
  const missingField = FIELDS_SCHEMAS[entity].required.find((field) => !(field in fields));
  if (missingField) throw new InvalidFieldError(entity, missingField, 'is required');
  validateFields(entity, fields);
}
