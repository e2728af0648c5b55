import type { AccessFixture } from "./access_fixture";
import { allowAllStaff, allowOwnData, type AccessRules } from "./access_rule";

async function createContactRequest({ owner, colleague }: AccessFixture) {
  const params = { id: colleague.id };
  await owner.call("addContact", { params });
  return { params, loadRecords: () => owner.call("listContacts") };
}

export const directoryRules: AccessRules = {
  listUnits: allowAllStaff(),
  listUsers: allowAllStaff(() => ({ query: { q: "user" } })),
  getUser: allowAllStaff(({ owner }) => ({ params: { id: owner.id } })),
  listContacts: allowOwnData(createContactRequest),
  addContact: allowOwnData(createContactRequest),
  removeContact: allowOwnData(createContactRequest)
};
