import { on, once } from "node:events";
import { request as createHttpRequest } from "node:http";
import { text as readText } from "node:stream/consumers";
import {
  BINARY,
  buildRouteUrl,
  errorResponseSchema,
  type RouteDefinition
} from "@chancery/shared";
import type { SampleRequest } from "../access/access_rule";
import type { TestSocket } from "../support/test_socket";
import { serializeJson } from "./mutations";

const HANG_TIMEOUT_MS = 60_000;
// Node refuses a longer request head before the server sees it.
const MAX_URL_LENGTH = 15_000;
const RESPONSE_FRAME_TYPES = [
  "error",
  "session.ready",
  "session.pong",
  "message.ack",
  "read.ack",
  "message.recall"
];

/** Null for an accepted input. */
type Refusal = { status: number; code: string } | null;

function convertUrlValue(value: unknown) {
  if (Array.isArray(value)) return value.map(convertUrlValue);
  return (
    typeof value === "string" ? value : JSON.stringify(value)
  )?.toWellFormed();
}

function convertUrlPart(part = {}) {
  return Object.fromEntries(
    Object.entries(part).map(([key, value]) => [key, convertUrlValue(value)])
  );
}

/** `encodeURIComponent` refuses an unpaired surrogate, so one is sent as its invalid UTF-8 bytes. */
function buildUrl(route: RouteDefinition, { params, query }: SampleRequest) {
  return buildRouteUrl(route, {
    params: convertUrlPart(params),
    query: convertUrlPart(query)
  })
    .replaceAll(encodeURIComponent("\ufffd"), "%ED%A0%80")
    .slice(0, MAX_URL_LENGTH);
}

/** Uses node:http, which takes much less CPU time than `fetch`. */
export async function sendRouteInput(
  serverUrl: string,
  route: RouteDefinition,
  input: SampleRequest
): Promise<Refusal> {
  const isBinary = route.body === BINARY;
  const request = createHttpRequest(serverUrl + buildUrl(route, input), {
    method: route.method,
    headers: {
      Authorization: `Bearer ${input.caller.getAccessToken()}`,
      "Content-Type": isBinary ? "application/octet-stream" : "application/json"
    }
  });
  request.setTimeout(HANG_TIMEOUT_MS, () =>
    request.destroy(new Error(`No response after ${HANG_TIMEOUT_MS} ms`))
  );
  request.end(isBinary ? input.body : route.body && serializeJson(input.body));

  const [response] = await once(request, "response");
  const text = await readText(response);
  if (response.statusCode < 300) return null;
  const { code } = errorResponseSchema.parse(JSON.parse(text)).error;
  return { status: response.statusCode, code };
}

export async function sendFrameInput(
  { socket }: TestSocket,
  type: string,
  data: unknown
): Promise<Refusal> {
  socket.send(serializeJson({ type, data }));
  const signal = AbortSignal.timeout(HANG_TIMEOUT_MS);
  for await (const [payload] of on(socket, "message", { signal })) {
    const frame = JSON.parse(payload);
    if (RESPONSE_FRAME_TYPES.includes(frame.type)) {
      return frame.type === "error" ? frame.data : null;
    }
  }
}
