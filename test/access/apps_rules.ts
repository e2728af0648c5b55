import { createHandoff, registerTestApp } from "../support/test_apps";
import { PRIVATE_MARKER, type AccessFixture } from "./access_fixture";
import {
  allowDepartment,
  allowOwnData,
  allowPublic,
  type AccessRules
} from "./access_rule";

async function createAppRequest({ admin }: AccessFixture) {
  const { id } = await registerTestApp(admin, { name: PRIVATE_MARKER });
  return { caller: admin, params: { id } };
}

export const appsRules: AccessRules = {
  listApps: allowOwnData(createAppRequest),
  listManagedApps: allowOwnData(createAppRequest),
  createAppHandoff: allowDepartment(createAppRequest),
  exchangeHandoffToken: allowPublic(async ({ admin, owner }) => {
    const { id, secret } = await registerTestApp(admin);
    const { token } = await createHandoff(owner, { id });
    return { params: { id }, body: { secret, token } };
  }),
  registerApp: allowDepartment(({ admin, team }) => ({
    caller: admin,
    body: {
      name: "Room booking",
      entryUrl: "https://rooms.example/start",
      allowedUnitIds: [team.id]
    }
  })),
  updateApp: allowDepartment(async fixture => ({
    ...(await createAppRequest(fixture)),
    body: { enabled: false }
  })),
  rotateAppSecret: allowDepartment(createAppRequest),
  removeApp: allowDepartment(createAppRequest)
};
