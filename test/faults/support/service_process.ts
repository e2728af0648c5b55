import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { findFreePort } from "../../support/free_port";
import { isPortOpen } from "../../support/server_process";
import { generateRandomHex } from "../../support/test_environment";
import { waitUntil } from "../../support/wait_until";

const STARTUP_TIMEOUT_MS = 120_000;

/** Runs `command` in a temporary directory until the returned function is called. */
async function startService(
  command: string,
  args: string[],
  port: number,
  variables = {}
) {
  const directory = await mkdtemp(join(tmpdir(), "chancery-service-"));
  const child = spawn(command, args, {
    cwd: directory,
    env: { ...process.env, ...variables },
    stdio: "ignore"
  });
  await once(child, "spawn").catch(cause => {
    throw new Error(`The fault tests need ${command} on PATH`, { cause });
  });
  const exitEvent = once(child, "exit");
  process.once("exit", () => child.kill("SIGKILL"));
  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`${command} exited with code ${child.exitCode}`);
    }
    return isPortOpen(port);
  }, STARTUP_TIMEOUT_MS);

  return async () => {
    child.kill("SIGKILL");
    await exitEvent;
    await rm(directory, { recursive: true, force: true });
  };
}

export async function startRedis() {
  const port = await findFreePort();
  const startProcess = () =>
    startService(
      "redis-server",
      ["--bind", "127.0.0.1", "--port", String(port), "--save", ""],
      port
    );
  let stopProcess = await startProcess();
  return {
    url: `redis://127.0.0.1:${port}`,
    stop: () => stopProcess(),
    async restart() {
      await stopProcess();
      stopProcess = await startProcess();
    }
  };
}

/** SeaweedFS, on loopback and without telemetry. */
export async function startS3Store() {
  const portFlags = ["s3", "master", "volume", "filer"].flatMap(service => [
    `-${service}.port`,
    `-${service}.port.grpc`
  ]);
  const ports = await Promise.all(portFlags.map(() => findFreePort()));
  const credentials = {
    AWS_ACCESS_KEY_ID: generateRandomHex(),
    AWS_SECRET_ACCESS_KEY: generateRandomHex(16)
  };
  const args = [
    ...[
      "server",
      "-s3",
      "-dir=.",
      "-ip=127.0.0.1",
      "-ip.bind=127.0.0.1",
      "-s3.port.iceberg=0"
    ],
    ...[
      "-master.peers=none",
      "-master.telemetry=false",
      "-master.volumeSizeLimitMB=256",
      "-volume.max=100"
    ],
    ...["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"],
    ...portFlags.map((flag, index) => `${flag}=${ports[index]}`)
  ];
  return {
    url: `http://${credentials.AWS_ACCESS_KEY_ID}:${credentials.AWS_SECRET_ACCESS_KEY}@127.0.0.1:${ports[0]}/chancery`,
    stop: await startService("weed", args, ports[0], credentials)
  };
}
