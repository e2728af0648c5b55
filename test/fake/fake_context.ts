import {
  createNotFoundError,
  type Account,
  type clientEventSchemas,
  type ClientEventType,
  type OrgUnit,
  type ParsedRequest,
  type RouteName,
  type RouteResponse,
  type Routes,
  type ServerFrame,
  type Topic
} from "@chancery/shared";
import type { z } from "zod";

export interface FakeSession {
  id: string;
  userId: string;
  deviceName: string;
  accessToken: string;
  refreshToken: string;
  createdAt: string;
}

/** The server's side of an authenticated socket. */
export interface FakeConnection {
  session: FakeSession;
  sendFrame(frame: ServerFrame): void;
  close(code: number): void;
}

/** `actor` and `session` are undefined on public routes. */
export type FakeRouteHandlers = {
  [Name in RouteName]?: (
    request: ParsedRequest<Routes[Name]> & {
      actor: Account;
      session: FakeSession;
    }
  ) => RouteResponse<Name> | Promise<RouteResponse<Name>>;
};

export type FakeFrameHandlers = {
  [Type in ClientEventType]?: (
    connection: FakeConnection,
    data: z.output<(typeof clientEventSchemas)[Type]>
  ) => void;
};

/** One domain of the fake server. Its factory keeps the domain's records in a closure. */
export interface FakeModule {
  routes: FakeRouteHandlers;
  frames?: FakeFrameHandlers;
}

/** The state that every module shares. */
export class FakeContext {
  readonly users = new Map<string, Account>();
  readonly passwordsByUserId = new Map<string, string>();
  readonly units = new Map<string, OrgUnit>();
  readonly sessions = new Set<FakeSession>();
  readonly connections = new Set<FakeConnection>();
  /** The newest code that the real server would have mailed to each address. */
  readonly codesByEmail = new Map<string, string>();
  /** The content that counts as stored, for an instant upload. */
  readonly uploadProofsBySha256 = new Map<string, string>();
  private clockOffsetMs = 0;

  getTime() {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  advanceTime(durationMs: number) {
    this.clockOffsetMs += durationMs;
  }

  requireUser(id: string) {
    const user = this.users.get(id);
    if (!user) throw createNotFoundError("User", id);
    return user;
  }

  publishChange(userIds: string[], topic: Topic) {
    this.sendToUsers(userIds, { type: "topic.change", data: { topic } });
  }

  sendToUsers(
    userIds: string[],
    frame: ServerFrame,
    excludedConnection?: FakeConnection
  ) {
    for (const connection of this.connections) {
      if (
        connection !== excludedConnection &&
        userIds.includes(connection.session.userId)
      ) {
        connection.sendFrame(frame);
      }
    }
  }
}
