import type { ErrorCode, RouteName } from "@chancery/shared";
import type { TestUser } from "../support/test_server";
import type { AccessFixture } from "./access_fixture";

/** A valid request that names existing records. */
export interface SampleRequest {
  /** Whose request is accepted. Defaults to the fixture's `owner`. */
  caller?: TestUser;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** For a socket event, the frame's `data`. */
  body?: unknown;
  /** An outsider's error code, if its status is neither 403 nor 404. */
  refusalCode?: ErrorCode;
  /** Loads the records that an outsider's accepted request must not change. */
  loadRecords?: () => Promise<unknown>;
}

type RequestFactory = (
  fixture: AccessFixture
) => SampleRequest | Promise<SampleRequest>;

export interface AccessRule {
  kind: "participants" | "department" | "ownData" | "allStaff" | "public";
  /** Creates new records on each call, because the request may consume them. */
  createRequest: RequestFactory;
}

export type AccessRules = Partial<Record<RouteName, AccessRule>>;

function defineRuleKind(kind: AccessRule["kind"]) {
  return (createRequest: RequestFactory = () => ({})): AccessRule => ({
    kind,
    createRequest
  });
}

/** Refused to everyone who has no part in the record, including teammates and the owner's admins. */
export const allowParticipants = defineRuleKind("participants");

/** Refused to the staff and admins of other departments. */
export const allowDepartment = defineRuleKind("department");

/** Accepted from anyone with the route's role, who sees and changes nothing of another department. */
export const allowOwnData = defineRuleKind("ownData");

/** Accepted from any signed-in user, and may show directory entries. */
export const allowAllStaff = defineRuleKind("allStaff");

/** Needs no session: the request carries its own credentials. */
export const allowPublic = defineRuleKind("public");
