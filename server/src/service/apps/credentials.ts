import type { Settings } from "../../settings";
import { computeKeyedHash } from "../accounts/secrets";

export function hashAppSecret(settings: Settings, secret: string): string {
  return computeKeyedHash(settings, "app_secret", secret);
}

export function hashHandoffToken(settings: Settings, token: string): string {
  return computeKeyedHash(settings, "handoff_token", token);
}
