import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAuditDetails, translations } from "@chancery/shared";

test("a leave kind is shown by its translated name", () => {
  const [line] = formatAuditDetails({ kind: "annual" }, translations.en);
  assert.equal(line.text, "Annual leave");
});
