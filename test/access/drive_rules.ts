import { randomUUID } from "node:crypto";
import {
  computeUploadDigests,
  createGrant
} from "@chancery/dev/server/drive_caller";
import {
  createFolder,
  setGrant,
  trashItem,
  updateItem,
  uploadFile,
  waitUntilIndexed
} from "../support/test_drive";
import {
  buildTeamRequest,
  PRIVATE_MARKER,
  uploadPrivatePicture,
  type AccessFixture
} from "./access_fixture";
import {
  allowDepartment,
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

const FILE_NAME = `${PRIVATE_MARKER}.txt`;
const FILE_BYTES = Buffer.from(PRIVATE_MARKER);
const FILE_DIGESTS = computeUploadDigests(FILE_BYTES);

/** An indexed file in a new folder of the owner's personal space. */
export async function uploadPrivateFile({ owner }: AccessFixture) {
  const folder = await createFolder(owner);
  const file = await uploadFile(owner, folder, FILE_NAME, FILE_BYTES);
  await waitUntilIndexed(owner, file);
  return file;
}

async function createFileRequest(fixture: AccessFixture) {
  const { id } = await uploadPrivateFile(fixture);
  return { params: { id, pageNumber: 1 } };
}

async function createTrashRequest(fixture: AccessFixture) {
  const { id } = await uploadPrivateFile(fixture);
  await trashItem(fixture.owner, { id });
  return { params: { id } };
}

async function createVersionRequest(fixture: AccessFixture) {
  const { id } = await uploadPrivateFile(fixture);
  const { items } = await fixture.owner.call("listDriveVersions", {
    params: { id },
    query: {}
  });
  return { params: { id, versionId: items[0].id } };
}

async function createSharingRequest({ owner, colleague }: AccessFixture) {
  return {
    params: { id: (await createFolder(owner)).id },
    body: { grants: [createGrant("user", colleague.id, ["view"])] }
  };
}

async function createDestination({ owner }: AccessFixture) {
  return { name: FILE_NAME, parentId: (await createFolder(owner)).id };
}

export const driveRules: AccessRules = {
  listDriveSpaces: allowOwnData(createFileRequest),
  getUnitDriveRoot: allowDepartment(buildTeamRequest),
  replaceDriveCategories: allowParticipants(async ({ owner }) => ({
    params: { id: (await createFolder(owner)).spaceId },
    body: { categories: [{ name: "Status", values: ["Draft"] }] }
  })),
  listDriveChildren: allowParticipants(async fixture => ({
    params: { id: (await uploadPrivateFile(fixture)).spaceId }
  })),
  listSharedDriveItems: allowOwnData(async fixture => {
    const { owner, colleague } = fixture;
    const file = await uploadPrivateFile(fixture);
    await setGrant(owner, file, colleague, ["view"]);
    return { caller: colleague };
  }),
  createDriveFolder: allowParticipants(async fixture => ({
    body: await createDestination(fixture)
  })),
  getDriveItem: allowParticipants(createFileRequest),
  updateDriveItem: allowParticipants(async fixture => ({
    ...(await createFileRequest(fixture)),
    body: { tags: ["Budget"], attributes: { Status: "Draft" } }
  })),

  trashDriveItem: allowParticipants(createFileRequest),
  listDriveTrash: allowOwnData(createTrashRequest),
  restoreDriveItem: allowParticipants(createTrashRequest),
  purgeDriveItem: allowParticipants(createTrashRequest),

  initDriveUpload: allowParticipants(async fixture => ({
    body: { ...(await createDestination(fixture)), ...FILE_DIGESTS }
  })),
  uploadDriveFile: allowParticipants(async fixture => ({
    params: { id: randomUUID() },
    query: {
      ...(await createDestination(fixture)),
      sha256: FILE_DIGESTS.sha256
    },
    body: FILE_BYTES
  })),
  saveAttachmentToDrive: allowParticipants(async ({ owner }) => ({
    body: { attachmentUrl: (await uploadPrivatePicture(owner)).url }
  })),
  createAttachmentFromDrive: allowParticipants(createFileRequest),

  getDriveContent: allowParticipants(createFileRequest),
  getDrivePreview: allowParticipants(createFileRequest),
  getDrivePage: allowParticipants(createFileRequest),
  listDriveVersions: allowParticipants(createFileRequest),
  getDriveVersionContent: allowParticipants(createVersionRequest),
  restoreDriveVersion: allowParticipants(createVersionRequest),
  listFileEvents: allowParticipants(createFileRequest),

  listDrivePermissions: allowParticipants(createFileRequest),
  replaceDrivePermissions: allowParticipants(createSharingRequest),
  updateDrivePermissions: allowParticipants(createSharingRequest),

  searchDrive: allowOwnData(async fixture => {
    await uploadPrivateFile(fixture);
    return { query: { q: PRIVATE_MARKER } };
  }),
  getDriveFilterOptions: allowOwnData(async fixture => {
    const file = await uploadPrivateFile(fixture);
    await updateItem(fixture.owner, file, { tags: [PRIVATE_MARKER] });
    return {};
  })
};
