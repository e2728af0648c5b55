import type { accountsRoutes } from "@chancery/shared";
import { getAccount } from "../service/accounts/account";
import {
  confirmEmailChange,
  decideEmailChange
} from "../service/accounts/email_change";
import {
  changePassword,
  checkPassword,
  requestPasswordCode,
  setPassword
} from "../service/accounts/passwords";
import {
  listSessions,
  refreshSession,
  revokeSession,
  signOutWithToken
} from "../service/accounts/sessions";
import { signIn } from "../service/accounts/sign_in";
import type { RouteHandlers } from "./http/route_handlers";

export const accountsRouter: RouteHandlers<typeof accountsRoutes> = {
  signIn: ({ context, body }) => signIn(context, body),
  refreshSession: ({ context, body }) =>
    refreshSession(context, body.refreshToken),
  signOut: ({ context, actor }) =>
    revokeSession(context, actor, actor.sessionId),
  signOutWithToken: ({ context, body }) =>
    signOutWithToken(context, body.accessToken),
  requestPasswordCode: ({ context, body }) =>
    requestPasswordCode(context, body.login),
  setPassword: ({ context, body }) => setPassword(context, body),
  confirmEmailChange: ({ context, body }) => confirmEmailChange(context, body),
  getAccount: ({ context, actor }) => getAccount(context, actor),
  checkPassword: ({ context, actor, body }) =>
    checkPassword(context, actor, body.currentPassword),
  changePassword: ({ context, actor, body }) =>
    changePassword(context, actor, body),
  decideEmailChange: ({ context, actor, body }) =>
    decideEmailChange(context, actor, body),
  listSessions: ({ context, actor }) => listSessions(context, actor),
  revokeSession: ({ context, actor, params }) =>
    revokeSession(context, actor, params.id)
};
