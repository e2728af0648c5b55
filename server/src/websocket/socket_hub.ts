import {
  SocketCloseCode,
  type NotificationTarget,
  type ServerFrame,
  type ServerNotification,
  type Topic
} from "@chancery/shared";
import type { SocketSession } from "./socket_connection";

/** Fan-out to connected users. Delivery is best effort; call it from `transaction.afterCommit`. */
export class SocketHub {
  private readonly sessionsByUserId = new Map<string, Set<SocketSession>>();

  addSession(session: SocketSession): void {
    const sessions = this.sessionsByUserId.get(session.userId) ?? new Set();
    this.sessionsByUserId.set(session.userId, sessions.add(session));
  }

  removeSession(session: SocketSession): void {
    const sessions = this.sessionsByUserId.get(session.userId);
    sessions?.delete(session);
    if (sessions?.size === 0) this.sessionsByUserId.delete(session.userId);
  }

  sendToUsers(userIds: readonly string[], frame: ServerFrame): void {
    const serializedFrame = JSON.stringify(frame);
    for (const userId of new Set(userIds)) {
      this.sessionsByUserId
        .get(userId)
        ?.forEach(({ connection }) =>
          connection.sendSerialized(serializedFrame)
        );
    }
  }

  /** Makes these users' apps refetch their queries of `topic`. */
  publishChange(userIds: readonly string[], topic: Topic): void {
    this.sendToUsers(userIds, { type: "topic.change", data: { topic } });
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
    for (const session of this.sessionsByUserId.get(userId) ?? []) {
      if (sessionIds.includes(session.sessionId))
        session.connection.close(SocketCloseCode.unauthorized);
    }
  }
}
