import assert from "node:assert/strict";
import { test } from "node:test";
import * as shared from "../src";

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listPlaceholders(translation: object, prefix = ""): string[] {
  return Object.entries(translation).flatMap(([key, value]) => {
    if (typeof value !== "string") {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    // A singular form may spell out its count.
    const placeholders = key.endsWith("_one")
      ? []
      : (value.match(/\{\{\w+/g) ?? []);
    return [...new Set(placeholders)].map(
      placeholder => `${prefix}${key} ${placeholder}`
    );
  });
}

test("route names are unique across topics", () => {
  const routeGroups = Object.entries(shared).filter(([name]) =>
    name.endsWith("Routes")
  );
  assert.deepEqual(
    findDuplicates(routeGroups.flatMap(([, group]) => Object.keys(group))),
    []
  );
});

test("no two routes share a method and path", () => {
  assert.deepEqual(
    findDuplicates(
      Object.values(shared.routes).map(route => `${route.method} ${route.path}`)
    ),
    []
  );
});

test("both languages interpolate the same values", () => {
  assert.deepEqual(
    listPlaceholders(shared.translations["zh-CN"]).sort(),
    listPlaceholders(shared.translations.en).sort()
  );
});
