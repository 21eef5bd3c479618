import {replySchema} from '@klarvo/contract';
import {z} from 'zod';

/**
 * Keeps types, enums and `anyOf` only. Endpoints reject or ignore the other
 * keywords, so `validateReply` enforces bounds and patterns after the call.
 */
function reduceToPortableSchema(schema) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return {anyOf: alternatives.map(reduceToPortableSchema)};
  }
  if (Array.isArray(schema.type)) {
    return {anyOf: schema.type.map(type => ({type}))};
  }
  if (schema.type === 'array') {
    return {type: 'array', items: reduceToPortableSchema(schema.items)};
  }
  if (schema.type === 'object') {
    const entries = Object.entries(schema.properties).map(
      ([name, property]) => [name, reduceToPortableSchema(property)],
    );
    return {
      type: 'object',
      properties: Object.fromEntries(entries),
      required: Object.keys(schema.properties),
      additionalProperties: false,
    };
  }
  const values = 'const' in schema ? [schema.const] : schema.enum;
  return values ? {type: schema.type, enum: values} : {type: schema.type};
}

export const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'analysis',
    strict: true,
    schema: reduceToPortableSchema(z.toJSONSchema(replySchema)),
  },
};
