import fc from "fast-check";
import { z } from "zod";
import {
  listBadValues,
  RAW_JSON_BY_PLACEHOLDER,
  type Field,
  type JsonSchema
} from "./bad_values";

const SEED = 20270301;

interface Mutation {
  path: string[];
  value: unknown;
}

/** The field at `path`, and every field that `schema` allows inside it. */
function listFields(
  schema: JsonSchema,
  validValue: unknown,
  path: string[]
): Field[] {
  if (schema.anyOf) {
    return schema.anyOf
      .filter(option => option.type !== "null")
      .flatMap(option => listFields(option, validValue, path));
  }

  const children = schema.items ? { 0: schema.items } : schema.properties;
  return [
    { path, schema, validValue },
    ...Object.entries(children ?? {}).flatMap(([key, child]) =>
      listFields(child as JsonSchema, validValue?.[key], [...path, key])
    )
  ];
}

/** Each bad value in each field of the part of a valid request at `path`. */
export function listMutations(
  schema: z.ZodType,
  validValue: unknown,
  path: string[],
  knownIds: string[]
): Mutation[] {
  const jsonSchema = z.toJSONSchema(schema, { io: "input" });
  return listFields(jsonSchema, validValue, path).flatMap(field =>
    listBadValues(field, knownIds).map(value => ({ path: field.path, value }))
  );
}

/** A path parameter is one text, and a query parameter is a list of texts. */
export function isExpressibleInUrl({ path, value }: Mutation) {
  if (path.length === 1 || value === null) return false;
  if (typeof value === "string") {
    return !Object.hasOwn(RAW_JSON_BY_PLACEHOLDER, value);
  }
  return typeof value === "number" || path[0] === "query";
}

/** Every mutation alone, and a seeded sample of pairs. */
export function combineMutations(mutations: Mutation[]): Mutation[][] {
  // Together with a second change, another record's id in the path could damage the fixture.
  const pairable = mutations.filter(({ path }) => path[0] !== "params");
  const singles = mutations.map(mutation => [mutation]);
  if (pairable.length === 0) return singles;

  const mutation = fc.constantFrom(...pairable);
  const pairs = fc.sample(fc.tuple(mutation, mutation), {
    seed: SEED,
    numRuns: Math.ceil(pairable.length / 20)
  });
  return [...singles, ...pairs];
}

function replaceValue(
  target: unknown,
  [key, ...path]: string[],
  value: unknown
) {
  if (key === undefined) return value;
  const child = replaceValue(target?.[key], path, value);
  return key === "0" ? [child] : { ...(target as object), [key]: child };
}

export function applyMutations(request: object, mutations: Mutation[]) {
  return mutations.reduce(
    (result, { path, value }) => replaceValue(result, path, value),
    request
  );
}

export function serializeJson(value: unknown) {
  return JSON.stringify(value)?.replace(
    /"(raw:\w+)"/g,
    (_match, placeholder) => RAW_JSON_BY_PLACEHOLDER[placeholder]
  );
}

export function describeMutations(mutations: Mutation[]) {
  return mutations
    .map(
      ({ path, value }) =>
        `${path.join(".")}=${JSON.stringify(value)?.slice(0, 120)}`
    )
    .join(", ");
}
