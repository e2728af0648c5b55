import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { createDepartment, updateUnit } from "../support/test_admin";
import { uploadTestFile } from "../support/test_files";
import type { TestServer, TestUser } from "../support/test_server";

/** The text of every private record. It is one search term. */
export const PRIVATE_MARKER = "privatemarker";

const picture = await generatePicture({ width: 64, height: 64 });

/** A department with an admin, and a team of `head`, `owner`, `colleague` and `teammate`, who has no part in any record. */
export async function createAccessFixture(server: TestServer) {
  const { unit, team, admin, member, createApprover } =
    await createDepartment(server);
  const createMember = () => server.createUser({ unitId: team.id });
  const head = await createApprover();
  await updateUnit(admin, team, { headId: head.id });
  return {
    server,
    unit,
    team,
    admin,
    head,
    owner: member,
    colleague: await createMember(),
    teammate: await createMember(),
    createMember
  };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

export function uploadPrivatePicture(user: TestUser) {
  return uploadTestFile(user, `${PRIVATE_MARKER}.jpg`, picture);
}

export function buildAdminRequest({ admin }: AccessFixture) {
  return { caller: admin };
}

export function buildTeamRequest({ admin, team }: AccessFixture) {
  return { caller: admin, params: { id: team.id } };
}

export function buildMemberRequest({ admin, owner }: AccessFixture) {
  return { caller: admin, params: { id: owner.id } };
}
