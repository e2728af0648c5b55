import type { PageSize } from "@chancery/shared";
import type { OverlayOptions, Sharp } from "sharp";

/** An open document. */
export interface PageSource {
  /** An opaque image of exactly `size` pixels. */
  drawPage(pageIndex: number, size: PageSize): Sharp | Promise<Sharp>;
  close?(): void;
}

/** Runs the pipeline of `image`, so that it can be composited onto another. */
export async function convertToOverlay(
  image: Sharp
): Promise<Required<Pick<OverlayOptions, "raw">> & { input: Buffer }> {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { input: data, raw: { width, height, channels } };
}
