import { createId } from "@chancery/client";
import {
  ApiError,
  createNotFoundError,
  HANDOFF_TOKEN_LIFETIME_SECONDS,
  type ThirdPartyApp,
  type User
} from "@chancery/shared";
import type { FakeContext, FakeModule } from "./fake_context";

interface Handoff {
  appId: string;
  user: User;
  expiresAt: Date;
}

/** Admin scopes, icons and edits exist only on the real server. */
export function createFakeApps(context: FakeContext): FakeModule {
  const apps: ThirdPartyApp[] = [];
  const secretsByAppId = new Map<string, string>();
  const handoffsByToken = new Map<string, Handoff>();

  function isUnitAllowed(app: ThirdPartyApp, unitId?: string | null): boolean {
    if (!unitId) return false;
    return (
      app.allowedUnitIds.includes(unitId) ||
      isUnitAllowed(app, context.units.get(unitId)?.parentId)
    );
  }

  function listOpenableApps({ unitId }: User) {
    return apps.filter(app => app.enabled && isUnitAllowed(app, unitId));
  }

  return {
    routes: {
      listApps: ({ actor }) => ({ items: listOpenableApps(actor) }),
      registerApp({ body }) {
        const app = { ...body, id: createId() };
        const secret = createId();
        apps.push(app);
        secretsByAppId.set(app.id, secret);
        return { ...app, secret };
      },
      createAppHandoff({ actor, params }) {
        const app = listOpenableApps(actor).find(({ id }) => id === params.id);
        if (!app) throw createNotFoundError("App", params.id);
        const token = createId();
        const expiresAt = new Date(
          context.getTime().getTime() + HANDOFF_TOKEN_LIFETIME_SECONDS * 1000
        );
        handoffsByToken.set(token, { appId: app.id, user: actor, expiresAt });
        const url = new URL(app.entryUrl);
        url.searchParams.set("chancery_token", token);
        return { token, url: url.href, expiresAt: expiresAt.toISOString() };
      },
      exchangeHandoffToken({ params, body }) {
        if (secretsByAppId.get(params.id) !== body.secret) {
          throw new ApiError(
            401,
            "app_credentials_invalid",
            `secret is not the secret of app ${params.id}`
          );
        }
        const handoff = handoffsByToken.get(body.token);
        if (
          handoff?.appId !== params.id ||
          handoff.expiresAt <= context.getTime()
        ) {
          throw new ApiError(
            401,
            "handoff_token_invalid",
            "token is unknown, expired, used or issued for another app"
          );
        }
        handoffsByToken.delete(body.token);
        const { id, workId, name } = handoff.user;
        return { id, workId, name };
      }
    }
  };
}
