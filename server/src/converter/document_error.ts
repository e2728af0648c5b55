import type { PreviewFailure } from "@chancery/shared";

/** A fault of the document itself, which another attempt would not fix. */
export class DocumentError extends Error {
  override readonly name = "DocumentError";

  constructor(readonly reason: PreviewFailure) {
    super(`The document cannot be processed: reason=${reason}`);
  }
}
