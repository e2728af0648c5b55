import { accountSchema } from "../accounts";
import { defineRoutes, idParamsSchema } from "../core";
import { orgUnitSchema } from "../directory";
import {
  createUnitInputSchema,
  createUserInputSchema,
  updateUserInputSchema
} from "./schemas";

export const adminRoutes = defineRoutes("admin", {
  createUnit: {
    summary: "Create a unit",
    method: "POST",
    path: "/admin/units",
    access: "admin",
    body: createUnitInputSchema,
    response: orgUnitSchema
  },
  createUser: {
    summary: "Add a member and mail their activation code",
    method: "POST",
    path: "/admin/users",
    access: "admin",
    body: createUserInputSchema,
    response: accountSchema
  },
  updateUser: {
    summary: "Edit, transfer, disable or enable a member",
    method: "PATCH",
    path: "/admin/users/{id}",
    access: "admin",
    params: idParamsSchema,
    body: updateUserInputSchema,
    response: accountSchema
  }
});
