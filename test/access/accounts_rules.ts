import { inviteMember, updateMember } from "../support/test_admin";
import { generateIdentity } from "../support/test_server";
import {
  PRIVATE_MARKER,
  uploadPrivatePicture,
  type AccessFixture
} from "./access_fixture";
import {
  allowOwnData,
  allowParticipants,
  allowPublic,
  type AccessRules
} from "./access_rule";

/** A new member, because wrong passwords can lock the account. */
async function createSignInRequest({ createMember }: AccessFixture) {
  const caller = await createMember();
  const { workId, password } = caller;
  return {
    caller,
    body: { login: workId, password, deviceName: PRIVATE_MARKER }
  };
}

async function createRefreshRequest(fixture: AccessFixture) {
  const { caller, body } = await createSignInRequest(fixture);
  const { refreshToken } = await caller.call("signIn", { body });
  return { caller, body: { refreshToken } };
}

async function createPasswordRequest({ createMember }: AccessFixture) {
  const caller = await createMember();
  const { password } = caller;
  return { caller, body: { currentPassword: password, password } };
}

export const accountsRules: AccessRules = {
  signIn: allowPublic(createSignInRequest),
  refreshSession: allowPublic(createRefreshRequest),
  requestPasswordCode: allowPublic(({ owner }) => ({
    body: { login: owner.workId }
  })),
  setPassword: allowPublic(async ({ server, admin }) => {
    const { email } = await inviteMember(admin);
    const code = await server.mailer.takeCode(email);
    return { body: { login: email, code, password: admin.password } };
  }),
  confirmEmailChange: allowPublic(async ({ server, admin, createMember }) => {
    const member = await createMember();
    // Discards the activation code.
    await server.mailer.takeCode(member.email);
    await updateMember(admin, member, { email: generateIdentity().email });
    const code = await server.mailer.takeCode(member.email);
    return { body: { login: member.workId, code } };
  }),
  signOut: allowOwnData(async ({ server, owner }) => ({
    caller: await server.signInUser(owner.id),
    loadRecords: () => owner.call("listSessions")
  })),
  signOutWithToken: allowPublic(async ({ server, owner }) => {
    const device = await server.signInUser(owner.id);
    return { body: { accessToken: device.getAccessToken() } };
  }),
  getAccount: allowOwnData(),
  checkPassword: allowOwnData(createPasswordRequest),
  changePassword: allowOwnData(createPasswordRequest),
  decideEmailChange: allowParticipants(async ({ admin, createMember }) => {
    const caller = await createMember();
    const { email } = generateIdentity();
    await updateMember(admin, caller, { email });
    return {
      caller,
      body: { email, accepted: true },
      refusalCode: "concurrent_update"
    };
  }),
  listSessions: allowOwnData(createRefreshRequest),
  revokeSession: allowParticipants(async ({ server, owner }) => {
    const device = await server.signInUser(owner.id);
    const { items } = await device.call("listSessions");
    return { params: { id: items.find(({ isCurrent }) => isCurrent).id } };
  }),
  setAvatar: allowParticipants(async ({ owner }) => ({
    body: { avatarUrl: (await uploadPrivatePicture(owner)).url }
  })),
  removeAvatar: allowOwnData()
};
