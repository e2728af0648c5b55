import { readFile } from "node:fs/promises";
import type { PageSize } from "@chancery/shared";
import sharp, { type Metadata, type Sharp } from "sharp";
import { detectFormat } from "./detect_format";
import { DocumentError } from "./document_error";
import { MAX_IMAGE_PIXELS, MAX_PAGE_COUNT } from "./limits";
import type { PageSource } from "./page_source";
import type { ThumbnailInput } from "./tasks";

// libvips would otherwise keep decoded pictures, including deleted ones, in memory.
sharp.cache(false);

/** sharp reports every decoding failure as a plain Error. */
export function throwDamagedError(): never {
  throw new DocumentError("damaged");
}

function decodeImage(bytes: Buffer, page = 0): Sharp {
  // `readMetadata` enforces the pixel limit, so that it can name the reason.
  return sharp(bytes, {
    page,
    autoOrient: true,
    failOn: "error",
    limitInputPixels: false
  });
}

async function readMetadata(bytes: Buffer, page = 0): Promise<Metadata> {
  const metadata = await decodeImage(bytes, page)
    .metadata()
    .catch(throwDamagedError);
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new DocumentError("too_large");
  }
  return metadata;
}

/** A TIFF from a scanner has several pages. An animation shows its first frame. */
export async function listImagePages(bytes: Buffer): Promise<PageSize[]> {
  const { format, pages = 1 } = await readMetadata(bytes);
  const pageCount = format === "tiff" ? pages : 1;
  if (pageCount > MAX_PAGE_COUNT) throw new DocumentError("too_large");
  const sizes: PageSize[] = [];
  for (let page = 0; page < pageCount; page++) {
    sizes.push((await readMetadata(bytes, page)).autoOrient);
  }
  return sizes;
}

export function openImage(bytes: Buffer): PageSource {
  return {
    drawPage: (pageIndex, size) =>
      decodeImage(bytes, pageIndex)
        .resize({ ...size, fit: "fill" })
        .flatten({ background: "white" })
  };
}

/** The result is upright and has no metadata, such as a location. */
export async function renderThumbnail({
  sourcePath,
  edgePixels
}: ThumbnailInput): Promise<Buffer> {
  const bytes = await readFile(sourcePath);
  // sharp would also draw an SVG that is named as a picture.
  if (detectFormat(bytes) !== "image") throwDamagedError();
  await readMetadata(bytes);
  return decodeImage(bytes)
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .webp({ quality: 80, effort: 2 })
    .toBuffer()
    .catch(throwDamagedError);
}
