import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { buildSnippet } from "../src/service/search/snippets";
import { parseQueryTerms } from "../src/service/search/tokenizer";

function listHighlights(text: string, query: string) {
  const snippet = buildSnippet(text, parseQueryTerms(query));
  return snippet.ranges.map(range => snippet.text.slice(...range));
}

for (const [text, query, expected] of [
  ["The Budgets were reviewed", "budget review", ["Budgets", "reviewed"]],
  ["请于周五前提交预算报告", "预算", ["预算"]],
  ["请于周五前提交预算报告", "预算报告", ["预算报告"]],
  ["请于周五前提交预算报告", "算", ["算"]],
  ["请于周五前提交预算报告", "预算 算报", ["预算报"]],
  ["Meet at the\n\ncafé", "cafe", ["café"]],
  ["Nothing relevant", "budget", []]
]) {
  test(`"${query}" highlights [${expected}]`, () => {
    assert.deepEqual(listHighlights(text, query), expected);
  });
}

test("a long text is cut between words, around the match", () => {
  const text = `${"opening ".repeat(50)}budget ${"closing ".repeat(50)}`;
  assert.match(
    buildSnippet(text, parseQueryTerms("budget")).text,
    /^…(opening )+budget( closing)+…$/
  );
});

test("the passage with the most terms is chosen", () => {
  const text = `budget ${"padding ".repeat(50)} review of the budget`;
  assert.deepEqual(listHighlights(text, "budget review"), ["review", "budget"]);
});

test("any snippet is well-formed, with ordered ranges that include the term", () => {
  const padding = fc.string({ unit: "binary", maxLength: 200, size: "max" });
  fc.assert(
    fc.property(padding, padding, (before, after) => {
      const { text, ranges } = buildSnippet(
        `${before} 预算 ${after}`,
        parseQueryTerms("预算")
      );
      const offsets = [0, ...ranges.flat(), text.length];
      assert.ok(text.isWellFormed());
      assert.deepEqual(
        offsets,
        offsets.toSorted((first, second) => first - second)
      );
      assert.ok(ranges.some(range => text.slice(...range) === "预算"));
    }),
    { seed: 1 }
  );
});
