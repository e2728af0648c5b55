import {
  ApiError,
  createNotFoundError,
  HANDOFF_TOKEN_LIFETIME_SECONDS,
  type AppHandoff,
  type HandoffExchange,
  type HandoffIdentity
} from "@chancery/shared";
import { addSeconds } from "date-fns/addSeconds";
import type { Actor, ServerContext } from "../../context";
import { selectActor } from "../../repository/accounts/sessions";
import { matchesAppSecretHash, selectApp } from "../../repository/apps/apps";
import {
  consumeHandoffToken,
  deleteExpiredHandoffTokens,
  insertHandoffToken
} from "../../repository/apps/handoff_tokens";
import { generateSecretToken } from "../accounts/secrets";
import { hashAppSecret, hashHandoffToken } from "./credentials";

const TOKEN_QUERY_PARAMETER = "chancery_token";

export async function createAppHandoff(
  { database, settings, clock }: ServerContext,
  actor: Actor,
  appId: string
): Promise<AppHandoff> {
  const app = await selectApp(database, actor, "open", appId);
  if (!app) throw createNotFoundError("App", appId);

  const token = generateSecretToken();
  const expiresAt = addSeconds(clock.now(), HANDOFF_TOKEN_LIFETIME_SECONDS);
  await deleteExpiredHandoffTokens(database, actor.sessionId, clock.now());
  await insertHandoffToken(database, {
    tokenHash: hashHandoffToken(settings, token),
    appId,
    sessionId: actor.sessionId,
    expiresAt
  });

  const url = new URL(app.entryUrl);
  url.searchParams.set(TOKEN_QUERY_PARAMETER, token);
  return { token, url: url.href, expiresAt: expiresAt.toISOString() };
}

/** A request with the wrong secret, or from another app, leaves the token usable. */
export async function exchangeHandoffToken(
  { database, settings, clock }: ServerContext,
  appId: string,
  { secret, token }: HandoffExchange
): Promise<HandoffIdentity> {
  const secretHash = hashAppSecret(settings, secret);
  if (!(await matchesAppSecretHash(database, appId, secretHash))) {
    throw new ApiError(
      401,
      "app_credentials_invalid",
      `secret is not the current secret of app ${appId}`
    );
  }

  const now = clock.now();
  const tokenHash = hashHandoffToken(settings, token);
  const handoff = await consumeHandoffToken(database, appId, tokenHash, now);
  const user = handoff && (await selectActor(database, handoff.sessionId, now));
  if (!user || !(await selectApp(database, user, "open", appId))) {
    throw new ApiError(
      401,
      "handoff_token_invalid",
      "token is unknown, expired, used, revoked or issued for another app"
    );
  }
  return { id: user.id, workId: user.workId, name: user.name };
}
