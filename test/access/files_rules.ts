import { randomUUID } from "node:crypto";
import {
  PRIVATE_MARKER,
  uploadPrivatePicture,
  type AccessFixture
} from "./access_fixture";
import { allowParticipants, type AccessRules } from "./access_rule";
import { sendTestMail } from "../support/test_mail";

/** A recipient's request for a file that is attached to a mail. */
async function createAttachmentRequest({ owner, colleague }: AccessFixture) {
  const { id } = await uploadPrivatePicture(owner);
  await sendTestMail(owner, [colleague], { attachments: [{ fileId: id }] });
  return { caller: colleague, params: { id, pageNumber: 1 } };
}

export const filesRules: AccessRules = {
  uploadAttachment: allowParticipants(async ({ owner }) => {
    const request = {
      query: { id: randomUUID(), name: "notes.txt" },
      body: Buffer.from(PRIVATE_MARKER)
    };
    await owner.call("uploadAttachment", request);
    return { ...request, refusalCode: "id_conflict" };
  }),
  getAttachmentContent: allowParticipants(createAttachmentRequest),
  getAttachment: allowParticipants(createAttachmentRequest),
  getAttachmentThumbnail: allowParticipants(createAttachmentRequest),
  getAttachmentPreview: allowParticipants(createAttachmentRequest),
  getAttachmentPage: allowParticipants(createAttachmentRequest)
};
