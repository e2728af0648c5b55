import type { Attachment, ParsedForms } from "@chancery/shared";
import { selectItems } from "../../../repository/drive/items";
import { copyDriveFileToAttachment } from "../../drive/attachments";
import { requireReadableAttachment } from "../../files/attachment_access";
import { convertToAttachment } from "../../files/attachments";
import type { RequestHooks, SaveScope } from "./types";

/** A drive item takes precedence, because whoever uploads an attachment chooses its id. */
async function loadDocumentFile(
  { context, transaction, actor }: SaveScope,
  fileId: string
): Promise<Attachment & { version: number }> {
  const [item] = await selectItems(transaction, actor, [fileId]);
  if (item?.flags.includes("view")) {
    return copyDriveFileToAttachment(context, transaction, actor, fileId);
  }
  const record = await requireReadableAttachment(transaction, actor, fileId);
  return { ...convertToAttachment(record), version: 1 };
}

export const documentHooks: RequestHooks<ParsedForms["document"]> = {
  /** Pins the file's current version as the first attachment, which needs no access to its folder. */
  async prepareSubmission(scope, { formData, attachments }) {
    const file = await loadDocumentFile(scope, formData.fileId);
    return {
      formData: {
        ...formData,
        fileUrl: file.url,
        fileName: file.name,
        fileVersion: file.version
      },
      attachments: [file.url, ...attachments]
    };
  }
};
