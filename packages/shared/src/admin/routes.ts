import { createPageSchema, defineRoutes, idParamsSchema } from "../core";
import { orgUnitSchema } from "../directory";
import {
  createUnitInputSchema,
  createUserInputSchema,
  memberCountsSchema,
  memberHandoverSchema,
  memberListQuerySchema,
  memberSchema,
  unitOrderInputSchema,
  updateUnitInputSchema,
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
  updateUnit: {
    summary: "Rename or move a unit, or name its head",
    method: "PATCH",
    path: "/admin/units/{id}",
    access: "admin",
    params: idParamsSchema,
    body: updateUnitInputSchema,
    response: orgUnitSchema
  },
  reorderUnits: {
    summary: "Set the order of a unit's children",
    method: "PUT",
    path: "/admin/units/{id}/order",
    access: "admin",
    params: idParamsSchema,
    body: unitOrderInputSchema
  },
  deleteUnit: {
    summary: "Delete an empty unit",
    method: "DELETE",
    path: "/admin/units/{id}",
    access: "admin",
    params: idParamsSchema
  },
  listMembers: {
    summary: "List or search the members of the caller's units, by name",
    method: "GET",
    path: "/admin/users",
    access: "admin",
    query: memberListQuerySchema,
    response: createPageSchema(memberSchema)
  },
  getMemberCounts: {
    summary: "Count the members of the caller's units by account state",
    method: "GET",
    path: "/admin/users/counts",
    access: "admin",
    response: memberCountsSchema
  },
  getMember: {
    summary: "Get a member with the state of their account",
    method: "GET",
    path: "/admin/users/{id}",
    access: "admin",
    params: idParamsSchema,
    response: memberSchema
  },
  createUser: {
    summary: "Add a member and mail their activation code",
    method: "POST",
    path: "/admin/users",
    access: "admin",
    body: createUserInputSchema,
    response: memberSchema
  },
  updateUser: {
    summary: "Edit, transfer, disable or enable a member",
    method: "PATCH",
    path: "/admin/users/{id}",
    access: "admin",
    params: idParamsSchema,
    body: updateUserInputSchema,
    response: memberSchema
  },
  previewMemberHandover: {
    summary: "List what passes to others if a member is disabled",
    method: "GET",
    path: "/admin/users/{id}/handover",
    access: "admin",
    params: idParamsSchema,
    response: memberHandoverSchema
  },
  unlockMember: {
    summary: "End a member's sign-in lock",
    method: "POST",
    path: "/admin/users/{id}/unlock",
    access: "admin",
    params: idParamsSchema
  },
  reinviteMember: {
    summary: "Mail a member a new activation code",
    method: "POST",
    path: "/admin/users/{id}/invitation",
    access: "admin",
    params: idParamsSchema
  }
});
