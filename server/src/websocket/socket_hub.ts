import {
  SocketCloseCode,
  type NotificationTarget,
  type ServerFrame,
  type ServerNotification,
  type Topic
} from "@chancery/shared";
import { isRefetchFrame, RefetchThrottle } from "./refetch_throttle";
import {
  serializeFrame,
  type SocketConnection,
  type SocketSession
} from "./socket_connection";

/** A hub call in a form that can be repeated on another server. */
export type HubEvent =
  | { type: "send"; userIds: readonly string[]; frame: ServerFrame }
  | { type: "broadcast"; frame: ServerFrame }
  | { type: "close"; userId: string; sessionIds: readonly string[] };

/** Fan-out to connected users. Delivery is best effort; call it from `transaction.afterCommit`. */
export class SocketHub {
  private readonly sessionsByUserId = new Map<string, Set<SocketSession>>();
  /** One list of revoked session ids for each authentication in progress. */
  private readonly revocationsDuringAuthentication = new Set<string[]>();
  private readonly refetchThrottle = new RefetchThrottle();
  private relayEvent: ((event: HubEvent) => void) | null = null;

  /** `relayEvent` receives each call that other servers must repeat with `applyEvent`. */
  setRelay(relayEvent: (event: HubEvent) => void): void {
    this.relayEvent = relayEvent;
  }

  /** Applies `event` to this server's sockets only. */
  applyEvent(event: HubEvent): void {
    switch (event.type) {
      case "send":
        return this.sendToLocalUsers(event.userIds, event.frame);
      case "broadcast":
        return this.sendToLocalUsers(this.sessionsByUserId.keys(), event.frame);
      case "close":
        return this.closeLocalSessions(event.userId, event.sessionIds);
    }
  }

  listLocalSessions(): SocketSession[] {
    return [...this.sessionsByUserId.values()].flatMap(sessions => [
      ...sessions
    ]);
  }

  /**
   * Subscribes the session that `authenticate` returns, unless its socket has closed meanwhile.
   * A revocation that commits after `authenticate` has read the database still closes the socket.
   */
  async addSession(
    authenticate: () => Promise<SocketSession>
  ): Promise<SocketSession> {
    const revokedSessionIds: string[] = [];
    this.revocationsDuringAuthentication.add(revokedSessionIds);
    try {
      const session = await authenticate();
      if (revokedSessionIds.includes(session.sessionId)) {
        session.connection.close(SocketCloseCode.unauthorized);
      }
      if (session.connection.isOpen) {
        const sessions = this.sessionsByUserId.get(session.userId) ?? new Set();
        this.sessionsByUserId.set(session.userId, sessions.add(session));
      }
      return session;
    } finally {
      this.revocationsDuringAuthentication.delete(revokedSessionIds);
    }
  }

  removeSession(session: SocketSession): void {
    const sessions = this.sessionsByUserId.get(session.userId);
    sessions?.delete(session);
    if (sessions?.size === 0) this.sessionsByUserId.delete(session.userId);
  }

  sendToUsers(
    userIds: readonly string[],
    frame: ServerFrame,
    excludedSession?: SocketSession
  ): void {
    this.sendToLocalUsers(userIds, frame, excludedSession);
    this.relayEvent?.({ type: "send", userIds, frame });
  }

  /** Makes these users' apps refetch their queries of `topic`. */
  publishChange(userIds: readonly string[], topic: Topic): void {
    this.sendToUsers(userIds, { type: "topic.change", data: { topic } });
  }

  /** Makes every connected app refetch its queries of `topic`. */
  broadcastChange(topic: Topic): void {
    this.broadcastFrame({ type: "topic.change", data: { topic } });
  }

  broadcastFrame(frame: ServerFrame): void {
    this.publishEvent({ type: "broadcast", frame });
  }

  showNotification(
    userIds: readonly string[],
    notification: ServerNotification
  ): void {
    this.sendToUsers(userIds, {
      type: "notification.show",
      data: notification
    });
  }

  dismissNotification(
    userIds: readonly string[],
    target: NotificationTarget
  ): void {
    this.sendToUsers(userIds, { type: "notification.dismiss", data: target });
  }

  closeSessions(userId: string, sessionIds: readonly string[]): void {
    this.publishEvent({ type: "close", userId, sessionIds });
  }

  private publishEvent(event: HubEvent): void {
    this.applyEvent(event);
    this.relayEvent?.(event);
  }

  /** Serializes `frame` at most once, however many sockets receive it. */
  private sendToLocalUsers(
    userIds: Iterable<string>,
    frame: ServerFrame,
    excludedSession?: SocketSession
  ): void {
    const connections: SocketConnection[] = [];
    for (const userId of new Set(userIds)) {
      for (const session of this.sessionsByUserId.get(userId) ?? []) {
        if (session !== excludedSession) connections.push(session.connection);
      }
    }
    if (connections.length === 0) return;
    if (isRefetchFrame(frame)) {
      return this.refetchThrottle.sendFrame(connections, frame);
    }

    const serializedFrame = serializeFrame(frame);
    for (const connection of connections) {
      connection.sendSerialized(serializedFrame);
    }
  }

  private closeLocalSessions(
    userId: string,
    sessionIds: readonly string[]
  ): void {
    for (const revokedSessionIds of this.revocationsDuringAuthentication) {
      revokedSessionIds.push(...sessionIds);
    }
    for (const session of this.sessionsByUserId.get(userId) ?? []) {
      if (sessionIds.includes(session.sessionId)) {
        session.connection.close(SocketCloseCode.unauthorized);
      }
    }
  }
}
