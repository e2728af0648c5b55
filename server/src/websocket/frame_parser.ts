import {
  ApiError,
  clientEventSchemas,
  idSchema,
  type ClientEventType
} from "@chancery/shared";

/** A frame whose `data` is not yet validated. */
export interface FrameEnvelope {
  type: ClientEventType;
  data: unknown;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function isClientEventType(type: unknown): type is ClientEventType {
  return typeof type === "string" && Object.hasOwn(clientEventSchemas, type);
}

export function parseFrameEnvelope(payload: Buffer): FrameEnvelope {
  let frame: unknown;
  try {
    frame = JSON.parse(payload.toString());
  } catch {
    throw new ApiError(400, "malformed_request", "The frame is not valid JSON");
  }
  if (!isRecord(frame) || !isClientEventType(frame.type)) {
    throw new ApiError(
      400,
      "malformed_request",
      `type must be one of: ${Object.keys(clientEventSchemas).join(", ")}`
    );
  }
  return { type: frame.type, data: frame.data ?? {} };
}

/** The id that an error frame echoes, so that the client can match it to its request. */
export function getRequestId(
  envelope: FrameEnvelope | null
): string | undefined {
  return isRecord(envelope?.data)
    ? idSchema.safeParse(envelope.data.id).data
    : undefined;
}
