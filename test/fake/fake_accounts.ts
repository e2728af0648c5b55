import { createId } from "@chancery/client";
import {
  ApiError,
  createFieldError,
  createNotFoundError,
  LOGIN_LOCK_MINUTES,
  MAX_LOGIN_FAILURES,
  SocketCloseCode
} from "@chancery/shared";
import type {
  FakeContext,
  FakeModule,
  FakeRouteHandlers,
  FakeSession
} from "./fake_context";

function findUser(context: FakeContext, login: string) {
  return [...context.users.values()].find(({ workId, email }) =>
    [workId.toLowerCase(), email.toLowerCase()].includes(login.toLowerCase())
  );
}

function endSessions(
  context: FakeContext,
  isSelected: (session: FakeSession) => boolean
) {
  const sessions = [...context.sessions].filter(isSelected);
  sessions.forEach(session => context.sessions.delete(session));
  for (const connection of context.connections) {
    if (isSelected(connection.session)) {
      connection.close(SocketCloseCode.unauthorized);
    }
  }
  return sessions.length;
}

/** Returns a function that checks a password under the lockout rule. */
function createCredentialVerifier(context: FakeContext) {
  const failureCounts = new Map<string, number>();
  const unlockTimes = new Map<string, Date>();

  function assertUnlocked(loginKey: string) {
    const unlockAt = unlockTimes.get(loginKey);
    if (unlockAt && unlockAt > context.getTime()) {
      throw new ApiError(423, "account_locked", "The account is locked", {
        unlockAt: unlockAt.toISOString()
      });
    }
  }

  function recordFailure(loginKey: string) {
    const failureCount = (failureCounts.get(loginKey) ?? 0) + 1;
    failureCounts.set(loginKey, failureCount);
    if (failureCount < MAX_LOGIN_FAILURES) return;
    failureCounts.delete(loginKey);
    unlockTimes.set(
      loginKey,
      new Date(context.getTime().getTime() + LOGIN_LOCK_MINUTES * 60_000)
    );
  }

  return (login: string, password: string) => {
    const user = findUser(context, login);
    const loginKey = user?.id ?? login.toLowerCase();
    assertUnlocked(loginKey);
    if (!user || context.passwordsByUserId.get(user.id) !== password) {
      recordFailure(loginKey);
      assertUnlocked(loginKey);
      throw new ApiError(401, "invalid_credentials", "Wrong login or password");
    }
    if (user.status === "disabled") {
      throw new ApiError(403, "account_disabled", "The account is disabled");
    }
    failureCounts.delete(loginKey);
    return user;
  };
}

function createSessionRoutes(context: FakeContext): FakeRouteHandlers {
  return {
    refreshSession({ body }) {
      const session = [...context.sessions].find(
        ({ refreshToken }) => refreshToken === body.refreshToken
      );
      if (!session) {
        throw new ApiError(401, "unauthorized", "refreshToken is unknown");
      }
      const tokens = { accessToken: createId(), refreshToken: createId() };
      Object.assign(session, tokens);
      return { ...tokens, user: context.requireUser(session.userId) };
    },
    signOut({ session }) {
      endSessions(context, candidate => candidate === session);
    },
    signOutWithToken({ body }) {
      endSessions(
        context,
        ({ accessToken }) => accessToken === body.accessToken
      );
    },
    listSessions: ({ actor, session }) => ({
      items: [...context.sessions]
        .filter(({ userId }) => userId === actor.id)
        .map(({ id, deviceName, createdAt }) => ({
          id,
          deviceName,
          createdAt,
          refreshedAt: createdAt,
          isCurrent: id === session.id
        }))
    }),
    revokeSession({ actor, params }) {
      const endedCount = endSessions(
        context,
        ({ id, userId }) => id === params.id && userId === actor.id
      );
      if (endedCount === 0) throw createNotFoundError("Session", params.id);
    }
  };
}

export function createFakeAccounts(context: FakeContext): FakeModule {
  const verifyCredentials = createCredentialVerifier(context);

  return {
    routes: {
      ...createSessionRoutes(context),

      signIn({ body }) {
        const user = verifyCredentials(body.login, body.password);
        const tokens = { accessToken: createId(), refreshToken: createId() };
        context.sessions.add({
          id: createId(),
          userId: user.id,
          deviceName: body.deviceName,
          createdAt: context.getTime().toISOString(),
          ...tokens
        });
        return { ...tokens, user };
      },
      requestPasswordCode({ body }) {
        const user = findUser(context, body.login);
        // The middle three groups of a UUID have the format XXXX-XXXX-XXXX.
        if (user) {
          context.codesByEmail.set(
            user.email,
            createId().slice(9, 23).toUpperCase()
          );
        }
      },
      setPassword({ body }) {
        const user = findUser(context, body.login);
        if (!user || context.codesByEmail.get(user.email) !== body.code) {
          throw createFieldError("code", "invalid_code");
        }
        context.codesByEmail.delete(user.email);
        context.passwordsByUserId.set(user.id, body.password);
        endSessions(context, session => session.userId === user.id);
      },
      getAccount: ({ actor }) => actor,
      checkPassword({ actor, body }) {
        try {
          verifyCredentials(actor.workId, body.currentPassword);
        } catch (error) {
          if ((error as ApiError).code !== "invalid_credentials") throw error;
          throw createFieldError("currentPassword", "wrong_password");
        }
      },
      decideEmailChange({ actor, body }) {
        if (actor.pendingEmail !== body.email) {
          throw new ApiError(409, "concurrent_update", "email is not pending");
        }
        if (body.accepted) actor.email = body.email;
        actor.pendingEmail = null;
      },
      changePassword({ actor, session, body }) {
        if (context.passwordsByUserId.get(actor.id) !== body.currentPassword) {
          throw createFieldError("currentPassword", "wrong_password");
        }
        context.passwordsByUserId.set(actor.id, body.password);
        endSessions(
          context,
          other => other.userId === actor.id && other !== session
        );
      }
    }
  };
}
