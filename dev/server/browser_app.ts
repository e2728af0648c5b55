import {
  build,
  createServer,
  mergeConfig,
  preview,
  type CommonServerOptions,
  type Plugin,
  type PreviewServer,
  type ViteDevServer
} from "vite";
import { API_PATH } from "../addresses";
import { createViteConfig } from "./vite_config";

export interface RunningBrowserApp {
  /** Without a trailing slash. */
  url: string;
  stop(): Promise<void>;
}

function createListenOptions(
  serverUrl: string,
  port: number
): CommonServerOptions {
  return {
    host: "127.0.0.1",
    port,
    proxy: {
      [`${API_PATH}/`]: {
        target: serverUrl,
        ws: true,
        rewrite: path => path.slice(API_PATH.length)
      }
    }
  };
}

function describeApp(vite: PreviewServer | ViteDevServer): RunningBrowserApp {
  const [localUrl] = vite.resolvedUrls?.local ?? [];
  if (!localUrl) throw new Error("Vite is not listening on a loopback address");
  return { url: new URL(localUrl).origin, stop: () => vite.close() };
}

/** Writes the production bundle to `outputDirectory`, replacing its contents. */
export async function buildBrowserApp(outputDirectory: string): Promise<void> {
  await build(
    mergeConfig(createViteConfig("production"), {
      build: { outDir: outputDirectory, emptyOutDir: true }
    })
  );
}

/** Serves the output of buildBrowserApp on a free port, in front of the server at `serverUrl`. */
export async function serveBrowserApp(options: {
  outputDirectory: string;
  serverUrl: string;
}): Promise<RunningBrowserApp> {
  return describeApp(
    await preview({
      ...createViteConfig("production"),
      build: { outDir: options.outputDirectory },
      preview: createListenOptions(options.serverUrl, 0)
    })
  );
}

/** Serves the source with hot reloading, on `preferredPort` or the next free port. */
export async function startBrowserDevApp(options: {
  serverUrl: string;
  preferredPort: number;
  /** Vite handles SIGTERM itself, and exits the process once this has resolved. */
  onStop: () => Promise<void>;
}): Promise<RunningBrowserApp> {
  const stopPlugin: Plugin = {
    name: "chancery:stop",
    closeServer: ({ reason }) =>
      reason === "close" ? options.onStop() : undefined
  };
  const vite = await createServer(
    mergeConfig(createViteConfig("development"), {
      plugins: [stopPlugin],
      server: createListenOptions(options.serverUrl, options.preferredPort)
    })
  );
  return describeApp(await vite.listen());
}
