import type { adminRoutes } from "@chancery/shared";
import {
  reinviteMember,
  unlockMember
} from "../service/admin/account_recovery";
import { previewMemberHandover } from "../service/admin/handover";
import {
  getMember,
  getMemberCounts,
  listMembers
} from "../service/admin/members";
import { deleteUnit } from "../service/admin/unit_deletion";
import { createUnit, reorderUnits, updateUnit } from "../service/admin/units";
import { createUser, updateUser } from "../service/admin/users";
import type { RouteHandlers } from "./http/route_handlers";

export const adminRouter: RouteHandlers<typeof adminRoutes> = {
  createUnit: ({ context, actor, body }) => createUnit(context, actor, body),
  updateUnit: ({ context, actor, params, body }) =>
    updateUnit(context, actor, params.id, body),
  reorderUnits: ({ context, actor, params, body }) =>
    reorderUnits(context, actor, params.id, body.unitIds),
  deleteUnit: ({ context, actor, params }) =>
    deleteUnit(context, actor, params.id),
  listMembers: ({ context, actor, query }) =>
    listMembers(context, actor, query),
  getMemberCounts: ({ context, actor }) => getMemberCounts(context, actor),
  getMember: ({ context, actor, params }) =>
    getMember(context, actor, params.id),
  createUser: ({ context, actor, body }) => createUser(context, actor, body),
  updateUser: ({ context, actor, params, body }) =>
    updateUser(context, actor, params.id, body),
  previewMemberHandover: ({ context, actor, params }) =>
    previewMemberHandover(context, actor, params.id),
  unlockMember: ({ context, actor, params }) =>
    unlockMember(context, actor, params.id),
  reinviteMember: ({ context, actor, params }) =>
    reinviteMember(context, actor, params.id)
};
