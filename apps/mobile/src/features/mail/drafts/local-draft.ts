import { createId, type FormFile, type SendFailure } from "@chancery/client";
import type { Mail, MailDraftVersion } from "@chancery/shared";

export interface MailContent extends Pick<
  Mail,
  "toIds" | "ccIds" | "subject" | "body" | "replyToId"
> {
  attachments: FormFile[];
}

/** A stored format: a mail with changes that the server's cached Drafts list does not reflect yet. */
export interface LocalDraft {
  /** The mail's id. It changes if a conflict makes this a separate draft; `version.writerId` never does. */
  id: string;
  /** Of the last queued write. */
  version: MailDraftVersion;
  content: MailContent;
  /** "edited" has changes that are not queued yet. The others name the last queued write. */
  status: "edited" | "saving" | "sending" | "discarding";
  /** A queued save includes only the attachments that had been uploaded. */
  savedAttachmentCount: number;
  editedAt: string;
  /** The server's last refusal, until the next edit. */
  failure: SendFailure | null;
}

const EMPTY_CONTENT: MailContent = {
  toIds: [],
  ccIds: [],
  subject: "",
  body: "",
  attachments: [],
  replyToId: null
};

export function createLocalDraft(content?: Partial<MailContent>): LocalDraft {
  return {
    id: createId(),
    version: { writerId: createId(), baseRevision: 0, revision: 0 },
    content: { ...EMPTY_CONTENT, ...content },
    status: "edited",
    savedAttachmentCount: 0,
    editedAt: new Date().toISOString(),
    failure: null
  };
}

export function convertToLocalDraft(mail: Mail): LocalDraft {
  const { toIds, ccIds, subject, body, attachments, replyToId, revision } =
    mail;
  return {
    ...createLocalDraft({
      toIds,
      ccIds,
      subject,
      body,
      attachments,
      replyToId
    }),
    id: mail.id,
    version: { writerId: createId(), baseRevision: revision, revision }
  };
}

export function isEditable({ status }: LocalDraft): boolean {
  return status === "edited" || status === "saving";
}

export function isContentEmpty(content: MailContent): boolean {
  const { toIds, ccIds, attachments, subject, body } = content;
  return [toIds, ccIds, attachments, subject.trim(), body.trim()].every(
    value => value.length === 0
  );
}
