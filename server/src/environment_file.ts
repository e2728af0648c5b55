import { existsSync } from "node:fs";

/** Reads `.env` in the working directory. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync(".env")) process.loadEnvFile(".env");
}
