import type { Stats } from "node:fs";
import { stat } from "node:fs/promises";
import { hasErrorCode } from "../error_code";

export const PRIVATE_DIRECTORY_MODE = 0o700;

export async function statFileIfExists(path: string): Promise<Stats | null> {
  try {
    return await stat(path);
  } catch (error) {
    if (hasErrorCode(error, "ENOENT")) return null;
    throw error;
  }
}
