import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { describe } from "node:test";
import { pathToFileURL } from "node:url";

const testFiles: string[] = JSON.parse(process.env.TEST_FILES!);

/** Creating a directory is atomic, so exactly one worker gets each index. */
function claimFile(index: number) {
  try {
    mkdirSync(join(process.env.TEST_CLAIM_DIRECTORY!, String(index)));
    return true;
  } catch (error) {
    if (error.code === "EEXIST") return false;
    throw error;
  }
}

for (const [index, path] of testFiles.entries()) {
  if (!claimFile(index)) continue;
  // The file's top-level tests and hooks belong to this suite.
  await describe(path, () => import(pathToFileURL(path).href));
}
