import { pipeline } from "node:stream/promises";
import type { Request, Response } from "express";
import type { BinaryResponse } from "../../binary_body";

const UNSATISFIABLE_RANGE = -1;

/** Streams a file as a download, so that a browser never runs uploaded HTML or SVG. Supports a single range. */
export async function sendBinary(
  request: Request,
  response: Response,
  binary: BinaryResponse
): Promise<void> {
  const ranges = request.range(binary.size, { combine: true });
  if (typeof ranges === "number" && Number(ranges) === UNSATISFIABLE_RANGE) {
    response.status(416).set("Content-Range", `bytes */${binary.size}`).end();
    return;
  }
  const range =
    Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const stream = await binary.openStream(range);

  response
    .attachment(binary.fileName)
    .setHeader("Content-Type", binary.contentType);
  response.set({
    "Accept-Ranges": "bytes",
    "Content-Length": range ? range.end - range.start + 1 : binary.size
  });
  if (range) {
    response
      .status(206)
      .set("Content-Range", `bytes ${range.start}-${range.end}/${binary.size}`);
  }
  await pipeline(stream, response);
}
