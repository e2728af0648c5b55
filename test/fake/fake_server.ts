import { createId } from "@chancery/client";
import {
  ApiError,
  BINARY,
  createForbiddenError,
  hasMinimumRole,
  parseInput,
  routes,
  type Account,
  type OrgUnit,
  type Role,
  type RouteDefinition,
  type RouteName
} from "@chancery/shared";
import {
  FakeContext,
  type FakeFrameHandlers,
  type FakeRouteHandlers
} from "./fake_context";
import { createFakeHttpAdapter, type RawRequest } from "./fake_http";
import { fakeModuleFactories } from "./fake_modules";
import { FakeSocket } from "./fake_socket";
import { createFakeSocketEndpoint } from "./fake_socket_endpoint";

/** An in-memory server for client and screen tests. It uses no Node API. */
export class FakeServer {
  readonly context = new FakeContext();
  readonly socket: FakeSocket;
  readonly rootUnit: OrgUnit;
  /** Every HTTP request so far, before validation. */
  readonly requests: (RawRequest & { name: RouteName })[] = [];
  private readonly routeHandlers: FakeRouteHandlers = {};

  constructor() {
    const frameHandlers: FakeFrameHandlers = {};
    for (const createModule of fakeModuleFactories) {
      const fakeModule = createModule(this.context);
      this.setRouteHandlers(fakeModule.routes);
      Object.assign(frameHandlers, fakeModule.frames);
    }
    this.socket = new FakeSocket(
      createFakeSocketEndpoint(this.context, frameHandlers)
    );
    this.rootUnit = this.createUnit("Test Office", null);
  }

  /** The part of `ClientOptions` that connects a client to this server. */
  get clientOptions() {
    return {
      serverUrl: "https://chancery.example",
      openSocket: this.socket.openSocket,
      httpAdapter: createFakeHttpAdapter((name, request, accessToken) =>
        this.handleRequest(name, request, accessToken)
      )
    };
  }

  /** Adds or replaces handlers. Throw an `ApiError` for a refusal, and any other error for a network failure. */
  setRouteHandlers(handlers: FakeRouteHandlers) {
    Object.assign(this.routeHandlers, handlers);
  }

  createUnit(
    name: string,
    parentId: string | null = this.rootUnit.id
  ): OrgUnit {
    const { units } = this.context;
    const path = parentId ? `${units.get(parentId)?.path}/${name}` : name;
    const unit = {
      id: createId(),
      name,
      parentId,
      order: units.size,
      path,
      headId: null
    };
    units.set(unit.id, unit);
    return unit;
  }

  /** An activated user with a random password; by default staff of the root unit. */
  createUser(fields: Partial<Account> = {}) {
    const workId = `W${createId().slice(0, 8)}`;
    const unitId = fields.unitId ?? this.rootUnit.id;
    const user: Account = {
      id: createId(),
      workId,
      name: `User ${workId}`,
      unitId,
      unitName: this.context.units.get(unitId)?.name ?? "",
      title: "",
      phone: "",
      email: `${workId.toLowerCase()}@example.org`,
      role: "staff",
      status: "active",
      avatarUrl: null,
      pendingEmail: null,
      ...fields
    };
    const password = createId();
    this.context.users.set(user.id, user);
    this.context.passwordsByUserId.set(user.id, password);
    return { ...user, password };
  }

  private authorizeRequest(accessToken: string, minimumRole: Role) {
    const session = [...this.context.sessions].find(
      candidate => candidate.accessToken === accessToken
    );
    if (!session) {
      throw new ApiError(401, "unauthorized", "The access token is unknown");
    }
    const actor = this.context.requireUser(session.userId);
    if (!hasMinimumRole(actor.role, minimumRole)) {
      throw createForbiddenError(`This route requires role ${minimumRole}`);
    }
    return { actor, session };
  }

  private async handleRequest(
    name: RouteName,
    request: RawRequest,
    accessToken: string
  ) {
    this.requests.push({ name, ...request });
    const { access, params, query, body }: RouteDefinition = routes[name];
    const caller =
      access === "public" ? {} : this.authorizeRequest(accessToken, access);
    const handler = this.routeHandlers[name] as
      ((request: object) => unknown) | undefined;
    if (!handler || body === BINARY) {
      throw new ApiError(
        501,
        "server_error",
        `The fake server has no handler for route ${name}`
      );
    }
    return handler({
      ...caller,
      params: params && parseInput(params, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, request.body)
    });
  }
}
