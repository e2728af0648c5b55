import { z } from "zod";
import { createListSchema, defineRoutes, idParamsSchema } from "../core";
import {
  accountCodeInputSchema,
  accountSchema,
  changePasswordInputSchema,
  checkPasswordInputSchema,
  deviceSessionSchema,
  emailChangeDecisionSchema,
  requestCodeInputSchema,
  sessionTokensSchema,
  setPasswordInputSchema,
  signInInputSchema
} from "./schemas";

export const accountsRoutes = defineRoutes("accounts", {
  signIn: {
    summary: "Sign in with a work ID or e-mail address",
    method: "POST",
    path: "/auth/login",
    access: "public",
    body: signInInputSchema,
    response: sessionTokensSchema
  },
  refreshSession: {
    summary: "Exchange a refresh token for new tokens",
    method: "POST",
    path: "/auth/refresh",
    access: "public",
    body: z.object({ refreshToken: z.string().max(200) }),
    response: sessionTokensSchema
  },
  signOut: {
    summary: "End the current session",
    method: "POST",
    path: "/auth/logout",
    access: "staff"
  },
  signOutWithToken: {
    summary: "End the session of an access token, which may have expired",
    method: "POST",
    path: "/auth/revoke",
    access: "public",
    body: z.object({ accessToken: z.string().max(1000) })
  },
  requestPasswordCode: {
    summary: "Mail an activation or password reset code",
    method: "POST",
    path: "/auth/code",
    access: "public",
    body: requestCodeInputSchema
  },
  setPassword: {
    summary: "Set a password with a mailed code",
    method: "POST",
    path: "/auth/password",
    access: "public",
    body: setPasswordInputSchema
  },
  confirmEmailChange: {
    summary: "Confirm a new e-mail address with the code mailed to the old one",
    method: "POST",
    path: "/auth/email",
    access: "public",
    body: accountCodeInputSchema
  },
  getAccount: {
    summary: "Get the caller's account",
    method: "GET",
    path: "/me",
    access: "staff",
    response: accountSchema
  },
  checkPassword: {
    summary: "Check the caller's password under the lockout rule",
    method: "POST",
    path: "/me/password-check",
    access: "staff",
    body: checkPasswordInputSchema
  },
  changePassword: {
    summary: "Change the password and end the caller's other sessions",
    method: "POST",
    path: "/me/password",
    access: "staff",
    body: changePasswordInputSchema
  },
  decideEmailChange: {
    summary: "Accept or decline the pending e-mail address",
    method: "POST",
    path: "/me/email",
    access: "staff",
    body: emailChangeDecisionSchema
  },
  listSessions: {
    summary: "List the caller's signed-in devices",
    method: "GET",
    path: "/me/sessions",
    access: "staff",
    response: createListSchema(deviceSessionSchema)
  },
  revokeSession: {
    summary: "Sign out one of the caller's devices",
    method: "DELETE",
    path: "/me/sessions/{id}",
    access: "staff",
    params: idParamsSchema
  }
});
