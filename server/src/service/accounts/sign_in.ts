import type { SessionTokens, SignInInput } from "@chancery/shared";
import type { ServerContext } from "../../context";
import { insertAuditEvent } from "../../repository/audit/events";
import { runWithVerifiedPassword } from "./password_attempts";
import { startSession } from "./sessions";

export function signIn(
  context: ServerContext,
  { deviceName, ...credentials }: SignInInput
): Promise<SessionTokens> {
  return runWithVerifiedPassword(
    context,
    credentials,
    async (transaction, userId) => {
      await insertAuditEvent(transaction, context.clock.now(), {
        action: "signed_in",
        actorId: userId,
        subjectUserId: userId,
        details: { deviceName }
      });
      return startSession(context, transaction, userId, deviceName);
    }
  );
}
