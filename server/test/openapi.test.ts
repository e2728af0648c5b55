import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { serializeOpenApiDocument } from "../scripts/openapi_document";

test("docs/openapi.json matches the route table", async () => {
  const committedDocument = await readFile(
    new URL("../../docs/openapi.json", import.meta.url),
    "utf8"
  );
  assert.ok(
    committedDocument === serializeOpenApiDocument(),
    "docs/openapi.json is out of date; run npm run openapi"
  );
});
