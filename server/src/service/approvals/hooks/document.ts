import type { ParsedForms } from "@chancery/shared";
import { copyDriveFileToAttachment } from "../../drive/attachments";
import type { RequestHooks } from "./types";

export const documentHooks: RequestHooks<ParsedForms["document"]> = {
  /** Pins the file's current version as the first attachment, which needs no access to its folder. */
  async prepareSubmission(
    { context, transaction, actor },
    { formData, attachments }
  ) {
    const file = await copyDriveFileToAttachment(
      context,
      transaction,
      actor,
      formData.fileId
    );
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
