import {
  ApiError,
  createIdConflictError,
  listFormFileUrls,
  mapFormFileUrls,
  parseRequestForm,
  type ApprovalRequest,
  type RequestFormData,
  type SaveRequestInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { lockOrganizationShared } from "../../repository/approvals/approvers";
import {
  deleteRequest,
  insertDraftIfAbsent,
  lockRequest,
  selectRequest,
  updateRequestContent,
  type RequestContent
} from "../../repository/approvals/requests";
import {
  advanceToNextStep,
  insertSteps
} from "../../repository/approvals/steps";
import {
  deleteAttachments,
  replaceAttachments
} from "../files/attachment_owners";
import { requireRequest } from "./access";
import type { SaveScope } from "./hooks/types";
import { resolveApproverIds } from "./plans";
import { publishRequestChange } from "./request_events";
import { getRequestHooks } from "./hooks";

/** Validates the form and adds the fields that only the server computes. */
async function completeForm(
  scope: SaveScope,
  { type, formData }: SaveRequestInput
): Promise<RequestFormData> {
  const form = parseRequestForm(type, formData);
  return (await getRequestHooks(type).completeForm?.(scope, form)) ?? form;
}

/** Makes the content's files the request's own, and stores the content with their resulting URLs. */
async function storeContent(
  { context, transaction, actor }: SaveScope,
  { id, type, status }: SaveRequestInput,
  { formData, attachments }: RequestContent
): Promise<void> {
  const urls = [...listFormFileUrls(formData), ...attachments];
  const files = await replaceAttachments(
    context,
    transaction,
    actor,
    { type: "approval_request", id },
    urls,
    { field: "attachments" }
  );
  const getStoredUrl = (url: string): string =>
    files[urls.indexOf(url)]?.url ?? url;
  await updateRequestContent(
    transaction,
    {
      id,
      type,
      status,
      formData: mapFormFileUrls(formData, getStoredUrl),
      attachments: [...new Set(attachments.map(getStoredUrl))]
    },
    context.clock.now()
  );
}

async function saveDraft(
  scope: SaveScope,
  input: SaveRequestInput
): Promise<void> {
  // A draft that is not yet valid is stored as typed.
  const formData = await completeForm(scope, input).catch((error: unknown) => {
    if (error instanceof ApiError) return input.formData;
    throw error;
  });
  await storeContent(scope, input, { ...input, formData });
}

async function submitRequest(
  scope: SaveScope,
  input: SaveRequestInput
): Promise<void> {
  const { context, transaction, actor } = scope;
  const { id, type, attachments } = input;
  const content = { formData: await completeForm(scope, input), attachments };
  const preparedContent = await getRequestHooks(type).prepareSubmission?.(
    scope,
    { id, ...content }
  );
  await storeContent(scope, input, preparedContent ?? content);
  await insertSteps(
    transaction,
    id,
    await resolveApproverIds(transaction, actor, type, content.formData)
  );
  await advanceToNextStep(transaction, id, context.clock.now());
}

function assertIsDraft({ id, status }: ApprovalRequest): void {
  if (status !== "draft") {
    throw new ApiError(
      409,
      "request_already_submitted",
      `Request ${id} is ${status}; only a draft can be changed`
    );
  }
}

/** Once a request is submitted, repeating the call changes nothing and returns the request. */
export function saveRequest(
  context: ServerContext,
  actor: Actor,
  input: SaveRequestInput
): Promise<ApprovalRequest> {
  const { id, type } = input;
  return runInTransaction(context.database, async transaction => {
    await lockOrganizationShared(transaction);
    await insertDraftIfAbsent(
      transaction,
      { id, type, applicantId: actor.id },
      context.clock.now()
    );
    await lockRequest(transaction, id);
    const previous = await requireRequest(context, transaction, id);
    if (previous.applicantId !== actor.id) throw createIdConflictError(id);
    if (previous.status !== "draft" && input.mayBeRetry) return previous;
    assertIsDraft(previous);

    const scope = { context, transaction, actor };
    if (input.status === "draft") await saveDraft(scope, input);
    else await submitRequest(scope, input);
    return publishRequestChange(context, transaction, previous);
  });
}

/** Succeeds if the caller has no request with this id, so the call can be repeated. */
export function deleteDraft(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await lockRequest(transaction, id);
    const request = await selectRequest(transaction, id, context.clock.now());
    if (request?.applicantId !== actor.id) return;
    assertIsDraft(request);
    await deleteAttachments(context, transaction, "approval_request", [id]);
    await deleteRequest(transaction, id);
    transaction.afterCommit(() =>
      context.hub.publishChange([actor.id], "approvals")
    );
  });
}
