import { createHmac, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import type { Settings } from "../../settings";

export function generateSecretToken(): string {
  return randomBytes(32).toString("base64url");
}

/** HMAC-SHA-256 under SECRET_KEY. `purpose` separates the key's uses from each other. */
export function computeKeyedHash(
  settings: Settings,
  purpose: string,
  value: string
): string {
  return createHmac("sha256", settings.SECRET_KEY)
    .update(`${purpose}:${value}`)
    .digest("base64url");
}

// Keyboards differ in how they encode accented letters, so passwords are normalized.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** With a null `passwordHash` it takes as long as a real check, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string
): Promise<boolean> {
  if (passwordHash !== null) {
    return verify(passwordHash, password.normalize("NFKC"));
  }
  await hashPassword(password);
  return false;
}
