import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { join } from "node:path";
import { findFreePort } from "./free_port";
import { waitUntil } from "./wait_until";

// Also the working directory, so that a developer's .env in the repository's root is not read.
const DIST_DIRECTORY = join(import.meta.dirname, "../../server/dist");

export function isPortOpen(port: number) {
  const socket = connect(port, "127.0.0.1");
  return once(socket, "connect")
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy());
}

/** Runs an operator command of the built server. */
export function runServerCommand(
  variables: Record<string, string>,
  args: string[],
  input = ""
) {
  return spawnSync(
    process.execPath,
    [join(DIST_DIRECTORY, "cli.js"), ...args],
    {
      cwd: DIST_DIRECTORY,
      env: { ...process.env, ...variables },
      input,
      encoding: "utf8"
    }
  );
}

export function runCreateAdmin(
  variables: Record<string, string>,
  {
    workId,
    name,
    email,
    password
  }: Record<"workId" | "name" | "email" | "password", string>
) {
  return runServerCommand(
    variables,
    [
      "create-admin",
      "--org",
      "Test Office",
      "--work-id",
      workId,
      "--name",
      name,
      "--email",
      email
    ],
    `${password}\n`
  );
}

/** Starts the built server as `npm start` does. A PORT of 0 selects a free port. */
export async function startServerProcess(variables: Record<string, string>) {
  const port = Number(variables.PORT) || (await findFreePort());
  const child = spawn(process.execPath, [join(DIST_DIRECTORY, "index.js")], {
    cwd: DIST_DIRECTORY,
    env: { ...process.env, ...variables, PORT: String(port) },
    stdio: ["ignore", process.stderr, process.stderr]
  });
  const exitEvent = once(child, "exit");
  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode}`);
    }
    return isPortOpen(port);
  });

  return {
    url: `${variables.TLS_CERT_FILE ? "https" : "http"}://127.0.0.1:${port}`,
    port,
    pid: child.pid!,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    }
  };
}
