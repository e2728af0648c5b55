import type { ServerContext } from "../context";
import { computeKeyedHash } from "../service/accounts/secrets";
import { closeRevokedSockets } from "../service/accounts/sessions";
import type { HubEvent } from "../websocket/socket_hub";
import { RedisBus } from "./redis_bus";

// Every connected app refetches after a resync, so during an outage this is their polling interval.
const RESYNC_INTERVAL_MS = 10_000;

export interface ClusterMembership {
  close(): Promise<void>;
}

/** Relays the hub's events between servers. After a possible loss, PostgreSQL supplies what Redis did not. */
export function joinCluster(
  context: ServerContext,
  redisUrl: string
): ClusterMembership {
  const { hub, logger, settings } = context;
  let needsResync = false;

  function checkSessions(): void {
    closeRevokedSockets(context).catch((error: unknown) =>
      logger.warn({ error }, "Session check failed")
    );
  }

  const bus = new RedisBus<HubEvent>({
    url: redisUrl,
    // Channels ignore the database number, so installations that share a Redis are separated by their key.
    channel: `chancery:${computeKeyedHash(settings, "redis-channel", "events")}`,
    logger,
    onEvent: event => hub.applyEvent(event),
    onPossibleLoss: () => {
      needsResync = true;
      checkSessions();
    }
  });
  hub.setRelay(event => bus.publishEvent(event));

  const timer = setInterval(() => {
    // Unconditional, because a peer that has never reached Redis can also end sessions.
    checkSessions();
    if (needsResync) {
      hub.applyEvent({
        type: "broadcast",
        frame: { type: "session.resync", data: {} }
      });
    }
    needsResync = false;
  }, RESYNC_INTERVAL_MS);

  return {
    close() {
      clearInterval(timer);
      return bus.close();
    }
  };
}
