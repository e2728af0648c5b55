import { createListSchema, defineRoutes, idParamsSchema } from "../core";
import {
  appHandoffSchema,
  appInputSchema,
  appWithSecretSchema,
  handoffExchangeSchema,
  handoffIdentitySchema,
  registerAppSchema,
  thirdPartyAppSchema
} from "./schemas";

export const appsRoutes = defineRoutes("apps", {
  listApps: {
    summary: "List the third-party apps that the caller may open",
    method: "GET",
    path: "/apps",
    access: "staff",
    response: createListSchema(thirdPartyAppSchema)
  },
  createAppHandoff: {
    summary: "Create a single-use token that identifies the caller to an app",
    method: "POST",
    path: "/apps/{id}/handoff",
    access: "staff",
    params: idParamsSchema,
    response: appHandoffSchema
  },
  exchangeHandoffToken: {
    summary:
      "Exchange a handoff token and the app's secret for the user's identity",
    method: "POST",
    path: "/apps/{id}/identity",
    access: "public",
    params: idParamsSchema,
    body: handoffExchangeSchema,
    response: handoffIdentitySchema
  },
  listManagedApps: {
    summary: "List the apps that the caller manages, including disabled ones",
    method: "GET",
    path: "/admin/apps",
    access: "admin",
    response: createListSchema(thirdPartyAppSchema)
  },
  registerApp: {
    summary: "Register a third-party app",
    method: "POST",
    path: "/admin/apps",
    access: "admin",
    body: registerAppSchema,
    response: appWithSecretSchema
  },
  updateApp: {
    summary: "Edit, disable or enable an app",
    method: "PATCH",
    path: "/admin/apps/{id}",
    access: "admin",
    params: idParamsSchema,
    body: appInputSchema.partial(),
    response: thirdPartyAppSchema
  },
  rotateAppSecret: {
    summary: "Replace an app's secret",
    method: "POST",
    path: "/admin/apps/{id}/secret",
    access: "admin",
    params: idParamsSchema,
    response: appWithSecretSchema
  },
  removeApp: {
    summary: "Remove an app",
    method: "DELETE",
    path: "/admin/apps/{id}",
    access: "admin",
    params: idParamsSchema
  }
});
