import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import fc from "fast-check";
import {
  buildSearchQuery,
  buildSearchVector,
  parseQueryTerms
} from "../src/service/search/tokenizer";

const { context } = await startSuiteServer();

async function isMatch(text: string, query: string) {
  const row = await context.database.one(
    "SELECT $1::tsvector @@ $2::tsquery AS is_match",
    [buildSearchVector(text), buildSearchQuery(parseQueryTerms(query))]
  );
  return row.isMatch;
}

for (const [text, query, expected] of [
  ["Budgets were reviewed", "review budget", true],
  ["Mr He of IT", "it he", true],
  ["Résumé", "RESUME", true],
  ["o\uFB03ce", "office", true],
  ["op\u00ADtional", "optional", true],
  ["２０２７年ＧＤＰ", "gdp 2027", true],
  ["请于周五前提交预算报告", "预算", true],
  ["请于周五前提交预算报告", "告", true],
  ["请于周五前提交预算报告", "预报", false],
  ["提交预，算报告", "预算", false],
  ["Budget", "bud", false],
  ["Budget", "' & !", false]
]) {
  test(`"${query}" ${expected ? "matches" : "does not match"} "${text}"`, async () => {
    assert.equal(await isMatch(text, query), expected);
  });
}

test("every part of a Chinese sentence matches it", async () => {
  const unit = fc.constantFrom(..."预算报告的𠀀");
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit }),
      fc.string({ unit, minLength: 1 }),
      fc.string({ unit }),
      (before, part, after) => isMatch(before + part + after, part)
    ),
    { seed: 1 }
  );
});

test("any text that has a term matches itself", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme" }), async text => {
      assert.equal(await isMatch(text, text), parseQueryTerms(text).length > 0);
    }),
    { seed: 1, numRuns: 300 }
  );
});
