import { createId } from "@chancery/client";
import {
  ApiError,
  countLeave,
  createNotFoundError,
  DEFAULT_WORK_CALENDAR,
  getDecidableStep,
  isRequestWithdrawable,
  parseRequestForm,
  requestTypeSchema,
  type ApprovalRequest,
  type ApprovalStep,
  type InboxTab,
  type LeaveSpan,
  type RouteResponse,
  type SaveRequestInput,
  type User
} from "@chancery/shared";
import type {
  FakeContext,
  FakeModule,
  FakeRouteHandlers
} from "./fake_context";
import { createFakePage } from "./fake_pagination";

function completeForm({ type, formData }: SaveRequestInput) {
  const form = parseRequestForm(type, formData);
  if (type !== "leave") return form;
  const count = countLeave(() => DEFAULT_WORK_CALENDAR, form as LeaveSpan);
  if (count.error) throw new ApiError(400, count.error, "Invalid leave span");
  return { ...form, days: count.days };
}

function createStep(
  requestId: string,
  approver: User,
  reachedAt: string
): ApprovalStep {
  return {
    id: createId(),
    requestId,
    order: 1,
    approverId: approver.id,
    approver,
    deputy: null,
    decision: "pending",
    comment: null,
    voiceUrl: null,
    voiceDurationMs: null,
    voiceLevels: null,
    reachedAt,
    decidedAt: null
  };
}

function isInTab(request: ApprovalRequest, tab: InboxTab, userId: string) {
  if (tab === "submitted") return request.applicantId === userId;
  if (tab === "pending") return getDecidableStep(request, userId) !== null;
  return request.steps.some(
    step => step.approverId === userId && step.decidedAt
  );
}

function findHead(context: FakeContext, { unitId }: User) {
  return context.users.get(context.units.get(unitId)?.headId ?? "") ?? null;
}

function createSettingRoutes(context: FakeContext): FakeRouteHandlers {
  return {
    getApprovalPlans({ actor }) {
      const plan = {
        applicantId: actor.id,
        steps: [],
        nearestHead: findHead(context, actor)
      };
      return Object.fromEntries(
        requestTypeSchema.options.map(type => [type, plan])
      ) as RouteResponse<"getApprovalPlans">;
    },
    getLeaveLedger: () => ({
      calendar: DEFAULT_WORK_CALENDAR,
      today: context.getTime().toISOString().slice(0, 10),
      allowances: [],
      usage: []
    }),
    getDelegations: () => ({ granted: null, received: [] })
  };
}

/** The head of the applicant's unit decides alone. Chains, deputies, allowances and files exist only on the real server. */
export function createFakeApprovals(context: FakeContext): FakeModule {
  const requestsById = new Map<string, ApprovalRequest>();
  const getNow = () => context.getTime().toISOString();

  function requireRequest(id: string) {
    const request = requestsById.get(id);
    if (!request) throw createNotFoundError("Request", id);
    return request;
  }

  function storeRequest(request: ApprovalRequest) {
    requestsById.set(request.id, request);
    context.publishChange(
      [request.applicantId, ...request.steps.map(step => step.approverId)],
      "approvals"
    );
    return request;
  }

  function listRequests(tab: InboxTab, userId: string) {
    return [...requestsById.values()].filter(request =>
      isInTab(request, tab, userId)
    );
  }

  function saveRequest(applicant: User, input: SaveRequestInput) {
    const previous = requestsById.get(input.id);
    if (previous && previous.status !== "draft") return previous;
    const draft = {
      ...input,
      applicant,
      applicantId: applicant.id,
      applicantUnitName: applicant.unitName,
      currentStep: 0,
      createdAt: getNow(),
      submittedAt: null,
      closedAt: null,
      cancellableUntil: null,
      earlyReturn: null,
      steps: [],
      files: []
    };
    if (input.status === "draft") return storeRequest(draft);
    const head = findHead(context, applicant);
    if (!head) throw new ApiError(409, "no_approver", "The unit has no head");
    return storeRequest({
      ...draft,
      formData: completeForm(input),
      currentStep: 1,
      submittedAt: getNow(),
      steps: [createStep(input.id, head, getNow())]
    });
  }

  return {
    routes: {
      ...createSettingRoutes(context),

      saveApprovalRequest: ({ actor, body }) => saveRequest(actor, body),
      getApprovalRequest: ({ params }) => requireRequest(params.id),
      deleteApprovalDraft: ({ params }) => void requestsById.delete(params.id),
      listApprovalRequests: ({ actor, query }) =>
        createFakePage(
          listRequests(query.tab, actor.id)
            .filter(({ type }) => !query.type || type === query.type)
            .map(request => ({
              ...request,
              listedAt: request.createdAt,
              waitingFor: null
            })),
          query
        ),
      countPendingApprovals: ({ actor }) => ({
        count: listRequests("pending", actor.id).length
      }),
      withdrawApprovalRequest({ params }) {
        const request = requireRequest(params.id);
        if (!isRequestWithdrawable(request)) {
          throw new ApiError(
            409,
            "request_not_withdrawable",
            "The first step is not pending"
          );
        }
        return storeRequest({
          ...request,
          status: "withdrawn",
          closedAt: getNow()
        });
      },
      decideApprovalRequest({ actor, params, body }) {
        const request = requireRequest(params.id);
        const step = getDecidableStep(request, actor.id);
        if (!step) {
          throw new ApiError(409, "step_not_waiting", "No step is waiting");
        }
        Object.assign(step, body, { decidedAt: getNow() });
        return storeRequest({
          ...request,
          status: body.decision,
          closedAt: getNow()
        });
      }
    }
  };
}
