import { randomUUID } from "node:crypto";
import type { z } from "zod";

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const NESTING_DEPTH = 5000;

/** JSON that `JSON.stringify` cannot write, by the placeholder that stands for it. */
export const RAW_JSON_BY_PLACEHOLDER = {
  "raw:overflow": "1e999",
  "raw:nesting": `${'{"a":['.repeat(NESTING_DEPTH)}${"]}".repeat(NESTING_DEPTH)}`
};

const WRONG_TYPES = [
  ...[undefined, null, true, 7, "text", [], [null], {}, { toString: 1 }],
  ...Object.keys(RAW_JSON_BY_PLACEHOLDER)
];

const UNSTORABLE_TEXTS = ["", "a\0b", "a\ud800"];
const UNUSUAL_TEXTS = [
  ...[" \n", "__proto__", "../..", "\u0301\u00ad\u202e", "👩‍👩‍👧预算"],
  `'"\\%_ $1 $(id) $& :* | !( <->`
];

const NUMBERS = [
  ...[0, -1, 0.5, 1e-300, Number.MIN_VALUE, 2 ** 15, 2 ** 31],
  ...[Number.MAX_SAFE_INTEGER, 2 ** 63, Number.MAX_VALUE, -Number.MAX_VALUE]
];

const DATES = [
  "0000-01-01",
  "1900-01-01",
  "2027-02-30",
  "2199-12-31",
  "9999-12-31"
];
const INSTANTS = [
  ...DATES.flatMap(date => [`${date}T00:00:00+23:59`, `${date}T23:59:59Z`]),
  "2027-03-01T09:30:00-23:59",
  "2027-03-01T23:59:60Z",
  `2027-03-01T01:30:00.${"9".repeat(500)}Z`
];
const TIMES = ["00:00", "23:59", "24:00"];
const TIME_ZONES = ["Mars/Olympus", "Etc/GMT+12", "Pacific/Kiritimati", "utc"];

function listCursors(id: string) {
  const sortKeys = [
    ...[null, {}, [], [id], ["a\0", id], ["\ud800", id], [2 ** 53 - 1], [0.5]],
    ...["1900-01-01T00:00:00+23:59", "2027-03-01T00:00:00+23:59"].flatMap(
      instant => [
        [instant, id],
        [instant, 2 ** 53 - 1],
        [instant, 2 ** 53 - 1, id],
        [2 ** 53 - 1, instant, id]
      ]
    )
  ];
  return sortKeys.map(key =>
    Buffer.from(JSON.stringify(key)).toString("base64url")
  );
}

function listLongTexts({ maxLength = 1000 }: JsonSchema) {
  // Compatibility normalization expands U+FDFA to 18 characters.
  return ["a".repeat(maxLength + 1), "\ufdfa".repeat(maxLength)];
}

function listStrings(name: string, schema: JsonSchema, knownIds: string[]) {
  const ids = [randomUUID(), ...knownIds];
  if (schema.enum) return schema.enum;
  if (schema.format === "uuid") return ids;
  if (schema.format === "date") return DATES;
  if (schema.format === "date-time") return INSTANTS;
  if (schema.pattern?.includes("attachments")) {
    return ids.map(id => `/attachments/${id}`);
  }
  if (name === "cursor") return listCursors(ids[0]);
  if (name === "timeZone") return TIME_ZONES;
  if (name === "month") return DATES.map(date => date.slice(0, 7));
  if (schema.pattern) return TIMES;
  return [...UNUSUAL_TEXTS, ...listLongTexts(schema)];
}

function listNumbers({ minimum = 0, maximum = 1 }: JsonSchema) {
  return [...NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
}

function listArrays({ maxItems = 100 }: JsonSchema, item: unknown) {
  return [2, maxItems, maxItems + 1].map(length => Array(length).fill(item));
}

export interface Field {
  path: string[];
  schema: JsonSchema;
  /** The field's value in the valid request, if it has one. */
  validValue: unknown;
}

/** `knownIds` name existing records, mostly of the wrong type. */
export function listBadValues(
  { path, schema, validValue }: Field,
  knownIds: string[]
) {
  const valuesByType = {
    string: () => [
      ...UNSTORABLE_TEXTS,
      ...listStrings(path.at(-1), schema, knownIds)
    ],
    number: () => listNumbers(schema),
    integer: () => listNumbers(schema),
    array: () => listArrays(schema, validValue?.[0] ?? knownIds[0]),
    object: () =>
      [...UNSTORABLE_TEXTS, "__proto__"].map(key => ({
        ...(validValue as object),
        [key]: "text"
      }))
  };
  return [...WRONG_TYPES, ...(valuesByType[schema.type]?.() ?? [])];
}
