import { isEmail } from '../libs/account/rules.js';

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

export const FORMATS = {
  'email-address': isEmail,
  // Ajv's date-time also takes leap seconds, which Date cannot read.
  'iso-instant': (text) => ISO_INSTANT.test(text) && !Number.isNaN(Date.parse(text))
};

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const uuid = { type: 'string', format: 'uuid' };
export const instant = { type: 'string', format: 'iso-instant' };
export const nothing = { type: 'null' };

export const text = (maxLength) => ({ type: 'string', minLength: 1, maxLength });
export const array = (items, limits) => ({ type: 'array', items, ...limits });
export const orNull = (schema) => ({ ...schema, nullable: true, default: null });

/** Other properties are dropped. All are required unless `required` lists fewer. */
export const object = (properties, required = Object.keys(properties)) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false
});

export const idParams = object({ id: uuid });

const failure = object(
  { code: string, message: string, details: { type: 'object', additionalProperties: true } },
  ['code', 'message']
);

export const answers = (status, schema) => ({ [status]: schema, '4xx': failure, '5xx': failure });
