import axios from "axios";
import type { ClientOptions } from "../adapters";

const HEALTH_CHECK_TIMEOUT_MS = 10_000;

/** Whether a Chancery server with a reachable database responds at `serverUrl`. */
export async function isServerReady({
  serverUrl,
  httpAdapter
}: Pick<ClientOptions, "serverUrl" | "httpAdapter">): Promise<boolean> {
  const response = await axios
    .get<{ status?: unknown } | null>("/healthz", {
      baseURL: serverUrl,
      adapter: httpAdapter,
      timeout: HEALTH_CHECK_TIMEOUT_MS
    })
    .catch(() => null);
  return response?.data?.status === "ready";
}
