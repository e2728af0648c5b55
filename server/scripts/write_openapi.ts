import { writeFile } from "node:fs/promises";
import { serializeOpenApiDocument } from "./openapi_document";

await writeFile(
  new URL("../../docs/openapi.json", import.meta.url),
  serializeOpenApiDocument()
);
