import {
  createId,
  enqueueRequest,
  listLocalFiles,
  type FormFile,
  type SendFailure,
  type UserSession
} from "@chancery/client";
import type { ErrorCode, MailDraftInput } from "@chancery/shared";
import type { DraftStore } from "../../../session/draft-store";
import { isEditable, type LocalDraft, type MailContent } from "./local-draft";

export const DRAFT_KEY_PREFIX = "mail/drafts/";
const CONFLICT_CODES: ErrorCode[] = [
  "mail_already_sent",
  "mail_draft_conflict"
];

export function getDraftKey({ version }: LocalDraft): string {
  return DRAFT_KEY_PREFIX + version.writerId;
}

function buildNextRevision(
  { content, version }: LocalDraft,
  files: FormFile[]
): Omit<MailDraftInput, "threadId"> {
  return {
    ...content,
    attachments: files.map(file => ({ fileId: file.id })),
    version: { ...version, revision: version.revision + 1 }
  };
}

/**
 * The state changes of local drafts. Every write of one mail is queued under the mail's id,
 * so a send or a discard replaces a save that is still waiting.
 */
export class LocalDraftStore {
  constructor(
    private readonly draftStore: DraftStore,
    private readonly session: UserSession
  ) {}

  editDraft(snapshot: LocalDraft, changes: Partial<MailContent>): void {
    const draft = this.getLatestDraft(snapshot);
    if (!isEditable(draft)) return;
    this.writeDraft({
      ...draft,
      content: { ...draft.content, ...changes },
      status: "edited",
      editedAt: new Date().toISOString(),
      failure: null
    });
  }

  listUploadedFiles({ content }: LocalDraft): FormFile[] {
    const uploads = this.session.uploads.store.getState();
    return content.attachments.filter(
      file => file.url !== undefined || uploads[file.id]?.status === "uploaded"
    );
  }

  /** Omits files that are not uploaded yet, so that a slow or failed upload does not delay the text. */
  queueSave(snapshot: LocalDraft): void {
    if (!this.isCurrent(snapshot)) return;
    const { id } = snapshot;
    const body = buildNextRevision(snapshot, this.listUploadedFiles(snapshot));
    enqueueRequest(this.session.sendQueue, {
      id,
      route: "saveMailDraft",
      input: { params: { id }, body }
    });
    this.writeDraft({
      ...snapshot,
      status: "saving",
      version: body.version,
      savedAttachmentCount: body.attachments.length
    });
  }

  queueSend(snapshot: LocalDraft): void {
    const draft = this.getLatestDraft(snapshot);
    if (!isEditable(draft)) return;
    const { id, content } = draft;
    const body = { id, ...buildNextRevision(draft, content.attachments) };
    enqueueRequest(this.session.sendQueue, {
      id,
      route: "sendMail",
      input: { body },
      files: listLocalFiles(content.attachments)
    });
    this.writeDraft({
      ...draft,
      status: "sending",
      version: body.version,
      failure: null
    });
  }

  queueDiscard(snapshot: LocalDraft): void {
    const draft = this.getLatestDraft(snapshot);
    const { id } = draft;
    enqueueRequest(this.session.sendQueue, {
      id,
      route: "discardMailDraft",
      input: { params: { id } }
    });
    this.writeDraft({ ...draft, status: "discarding", failure: null });
  }

  /** Returns a queued mail to Drafts, or returns false if it has been sent meanwhile. */
  cancelSend(draft: LocalDraft): boolean {
    if (!this.session.sendQueue.removeItem(draft.id)) return false;
    this.writeDraft({ ...draft, status: "edited" });
    return true;
  }

  /** Keeps the content of a refused write. After a conflict it becomes a separate draft. */
  handleFailure(snapshot: LocalDraft, failure: SendFailure): void {
    const { sendQueue } = this.session;
    const draft = this.getLatestDraft(snapshot);
    if (draft.status !== "sending" && failure.code === "send_timeout") {
      sendQueue.resendItem(draft.id);
      return;
    }
    if (CONFLICT_CODES.includes(failure.code)) {
      const version = { ...draft.version, baseRevision: 0, revision: 0 };
      this.writeDraft({
        ...draft,
        id: createId(),
        version,
        status: "edited",
        failure
      });
    } else if (draft.status === "sending") {
      this.writeDraft({ ...draft, status: "edited", failure });
    } else if (draft.status === "saving") {
      this.writeDraft({ ...draft, failure });
    }
    sendQueue.removeItem(draft.id);
  }

  /** Deletes the local record, unless it has changed since `snapshot` was read. */
  deleteSyncedDraft(snapshot: LocalDraft): void {
    if (this.isCurrent(snapshot)) {
      this.draftStore.deleteDraft(getDraftKey(snapshot));
    }
  }

  /** A snapshot may predate a queued save. If no record is stored, the snapshot is the latest state. */
  private getLatestDraft(snapshot: LocalDraft): LocalDraft {
    return this.draftStore.readDraft(getDraftKey(snapshot)) ?? snapshot;
  }

  private isCurrent(snapshot: LocalDraft): boolean {
    return this.draftStore.readDraft(getDraftKey(snapshot)) === snapshot;
  }

  private writeDraft(draft: LocalDraft): void {
    this.draftStore.saveDraft(getDraftKey(draft), draft);
  }
}
