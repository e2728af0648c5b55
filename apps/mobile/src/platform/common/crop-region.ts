import type { CropRegion, LocalImage } from "../media";

function convertAxis(
  offset: number,
  length: number,
  pixelCount: number
): [offset: number, length: number] {
  const start = Math.min(
    Math.max(Math.round(offset * pixelCount), 0),
    pixelCount - 1
  );
  const end = Math.min(Math.round((offset + length) * pixelCount), pixelCount);
  return [start, Math.max(end - start, 1)];
}

/** Converts the fractions of `region` to whole pixels inside `image`, at least one each way. */
export function convertRegionToPixels(
  region: CropRegion,
  image: Pick<LocalImage, "width" | "height">
): CropRegion {
  const [x, width] = convertAxis(region.x, region.width, image.width);
  const [y, height] = convertAxis(region.y, region.height, image.height);
  return { x, y, width, height };
}
