import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildBrowserApp } from "@chancery/dev/server/browser_app";

/** Builds the app once for all workers, and returns the teardown. */
export default async function buildAppOnce() {
  const outputDirectory = await mkdtemp(join(tmpdir(), "chancery-app-"));
  await buildBrowserApp(outputDirectory);
  process.env.BROWSER_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true, force: true });
}
