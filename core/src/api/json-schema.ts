import { z } from 'zod';

// The parts of an OpenAPI document, for the app's API and for the bank's.

export type JsonSchema = z.core.JSONSchema.JSONSchema;
export type Convert = (schema: z.ZodType, io?: 'input' | 'output') => JsonSchema;

export const asJson = (schema: JsonSchema) => ({ 'application/json': { schema } });
export const component = (kind: string, name: string) => ({ $ref: `#/components/${kind}/${name}` });

/** Schemas that have an id are gathered in `named`, and referred to there. */
export const converter =
  (named: Record<string, JsonSchema>): Convert =>
  (schema, io = 'input') => {
    // At the root, one with an id would be written out in place.
    const wrapped = JSON.stringify(z.toJSONSchema(z.array(schema), { io }));
    const { items, $defs } = JSON.parse(wrapped.replaceAll('#/$defs/', '#/components/schemas/')) as JsonSchema;
    Object.assign(named, $defs);
    return items as JsonSchema;
  };

export const parametersIn = (place: 'path' | 'query', { properties = {}, required = [] }: JsonSchema) =>
  Object.entries(properties).map(([name, schema]) => ({ name, in: place, required: required.includes(name), schema }));
