import { once } from "node:events";
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket
} from "node:net";
import { join } from "node:path";

/** A loopback proxy in front of `target` that injects network faults. */
export async function startTcpProxy(target: NetConnectOpts) {
  const connections = new Map<Socket, Socket>();
  const faults = {
    isRefusing: false,
    /** The first connection to send more than this is reset. */
    requestByteLimit: Infinity
  };

  const listener = createServer({ noDelay: true }, client => {
    if (faults.isRefusing) return void client.destroy();
    const upstream = connect(target).setNoDelay();
    const closeConnection = () => {
      connections.delete(client);
      client.destroy();
      upstream.destroy();
    };
    connections.set(client, upstream);
    for (const socket of [client, upstream]) {
      socket.on("error", closeConnection).on("close", closeConnection);
    }
    client.on("data", () => {
      if (client.bytesRead <= faults.requestByteLimit) return;
      faults.requestByteLimit = Infinity;
      closeConnection();
    });
    client.pipe(upstream).pipe(client);
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  return {
    port: (listener.address() as AddressInfo).port,
    faults,
    /** Requests still reach the target, but nothing reads its responses. */
    pauseResponses() {
      connections.forEach((upstream, client) => upstream.unpipe(client));
    },
    resumeResponses() {
      connections.forEach((upstream, client) =>
        upstream.unpipe(client).pipe(client)
      );
    },
    dropConnections() {
      connections.forEach((_upstream, client) => client.destroy());
    },
    close() {
      listener.close();
      this.dropConnections();
    }
  };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = decodeURIComponent(url.hostname);
  const port = Number(url.port || 5432);
  const proxy = await startTcpProxy(
    host.startsWith("/")
      ? { path: join(host, `.s.PGSQL.${port}`) }
      : { host, port }
  );
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
