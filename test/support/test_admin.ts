import type {
  RouteInput,
  UpdateUnitInput,
  UpdateUserInput
} from "@chancery/shared";
import {
  generateIdentity,
  type TestServer,
  type TestUser
} from "./test_server";

interface Identified {
  id: string;
}

/** A unit below the root, with an admin and one child unit, "Team", which has one staff member. */
export async function createDepartment(server: TestServer) {
  const unit = await server.createUnit();
  const team = await server.createUnit("Team", unit.id);
  const admin = await server.createUser({ unitId: unit.id, role: "admin" });
  const member = await server.createUser({ unitId: team.id });
  const createApprover = (unitId = team.id) =>
    server.createUser({ unitId, role: "approver" });
  return { unit, team, admin, member, createApprover };
}

/** An account that is not activated. */
export function inviteMember(
  admin: TestUser,
  fields: Partial<RouteInput<"createUser">["body"]> = {}
) {
  return admin.call("createUser", {
    body: { ...generateIdentity(), unitId: admin.unitId, ...fields }
  });
}

export function getMember(admin: TestUser, { id }: Identified) {
  return admin.call("getMember", { params: { id } });
}

export function updateMember(
  admin: TestUser,
  { id }: Identified,
  body: UpdateUserInput
) {
  return admin.call("updateUser", { params: { id }, body });
}

export async function listMembers(
  admin: TestUser,
  query: RouteInput<"listMembers">["query"] = {}
) {
  return (await admin.call("listMembers", { query })).items;
}

export async function findUnit(user: TestUser, { id }: Identified) {
  return (await user.call("listUnits")).items.find(unit => unit.id === id);
}

export function updateUnit(
  admin: TestUser,
  { id }: Identified,
  body: UpdateUnitInput
) {
  return admin.call("updateUnit", { params: { id }, body });
}

export async function listAuditEvents(
  admin: TestUser,
  query: RouteInput<"listAuditEvents">["query"] = {}
) {
  return (await admin.call("listAuditEvents", { query })).items;
}

/** The keys of the first record are the header. No value may need quoting. */
export function formatCsv(records: Record<string, string>[]) {
  const headers = Object.keys(records[0]!);
  const rows = records.map(record => headers.map(header => record[header]));
  return [headers, ...rows].map(cells => cells.join(",")).join("\n");
}

/** `file` is bytes, CSV text, or records to format as CSV. */
export function importStaff(
  admin: TestUser,
  file: Buffer | string | Record<string, string>[],
  query: RouteInput<"importStaff">["query"] = {}
) {
  const body = Buffer.from(Array.isArray(file) ? formatCsv(file) : file);
  return admin.call("importStaff", { query, body });
}

export function disableUser(server: TestServer, { id }: TestUser) {
  return updateMember(server.admin, { id }, { status: "disabled" });
}
