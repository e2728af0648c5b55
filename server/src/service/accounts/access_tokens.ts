import { createSecretKey, type KeyObject } from "node:crypto";
import { ACCESS_TOKEN_TTL_SECONDS } from "@chancery/shared";
import { getUnixTime } from "date-fns/getUnixTime";
import jwt from "jsonwebtoken";
import type { ServerContext } from "../../context";
import type { Settings } from "../../settings";

const AUDIENCE = "chancery-session";

export type TokenContext = Pick<ServerContext, "settings" | "clock">;

// Given a string, jsonwebtoken first tries to parse it as a PEM key, which is slow.
function createSigningKey(settings: Settings): KeyObject {
  return createSecretKey(settings.SECRET_KEY, "hex");
}

export function signAccessToken(
  { settings, clock }: TokenContext,
  sessionId: string
): string {
  return jwt.sign(
    { iat: getUnixTime(clock.now()) },
    createSigningKey(settings),
    {
      subject: sessionId,
      audience: AUDIENCE,
      expiresIn: ACCESS_TOKEN_TTL_SECONDS
    }
  );
}

/** Returns the session id, or null for an invalid or expired token. */
export function verifyAccessToken(
  { settings, clock }: TokenContext,
  accessToken: string,
  { ignoreExpiration = false } = {}
): string | null {
  try {
    const claims = jwt.verify(accessToken, createSigningKey(settings), {
      algorithms: ["HS256"],
      audience: AUDIENCE,
      ignoreExpiration,
      clockTimestamp: getUnixTime(clock.now())
    });
    return typeof claims === "string" ? null : (claims.sub ?? null);
  } catch {
    return null;
  }
}
