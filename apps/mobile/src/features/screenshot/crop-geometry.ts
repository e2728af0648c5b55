import type { CropRegion } from "../../platform";

export const FULL_REGION: CropRegion = { x: 0, y: 0, width: 1, height: 1 };

/** In points: how far from an edge a touch still hits it, and the box's smallest side. */
export const EDGE_HIT_SLOP = 22;
const MIN_SIDE = 32;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `from` and `to` are in points, relative to the picture's top left corner. */
interface Drag {
  from: Point;
  to: Point;
}

/** The box and the drag along one axis, in points. `limit` is the picture's length. */
interface Axis {
  start: number;
  end: number;
  from: number;
  to: number;
  limit: number;
}

type Interval = [start: number, end: number];

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function findHitEdge({ start, end, from }: Axis): "start" | "end" | null {
  // The middle third of a small box stays available for moving it.
  const innerDistance = Math.min(EDGE_HIT_SLOP, (end - start) / 3);
  if (from <= start + innerDistance) return "start";
  return from >= end - innerDistance ? "end" : null;
}

function isWithinHitArea({ start, end, from }: Axis): boolean {
  return from >= start - EDGE_HIT_SLOP && from <= end + EDGE_HIT_SLOP;
}

function drawInterval({ from, to, limit }: Axis): Interval {
  const start = clampNumber(Math.min(from, to), 0, limit - MIN_SIDE);
  return [start, clampNumber(Math.max(from, to), start + MIN_SIDE, limit)];
}

function moveInterval({ start, end, from, to, limit }: Axis): Interval {
  const distance = clampNumber(to - from, -start, limit - end);
  return [start + distance, end + distance];
}

function resizeInterval(axis: Axis): Interval {
  const { start, end, from, to, limit } = axis;
  const edge = findHitEdge(axis);
  return [
    edge === "start"
      ? clampNumber(start + to - from, 0, end - MIN_SIDE)
      : start,
    edge === "end" ? clampNumber(end + to - from, start + MIN_SIDE, limit) : end
  ];
}

export function isFullRegion({ width, height }: CropRegion): boolean {
  return width === 1 && height === 1;
}

function selectOperation(
  region: CropRegion,
  axes: Axis[]
): (axis: Axis) => Interval {
  if (!axes.every(isWithinHitArea)) return drawInterval;
  if (axes.some(findHitEdge)) return resizeInterval;
  return isFullRegion(region) ? drawInterval : moveInterval;
}

/** A drag from an edge resizes `region`, and one from inside moves it. Any other drag draws a new box. */
export function applyDrag(
  region: CropRegion,
  { from, to }: Drag,
  pictureSize: Size
): CropRegion {
  function createAxis(position: keyof Point, length: keyof Size): Axis {
    const limit = pictureSize[length];
    return {
      start: region[position] * limit,
      end: (region[position] + region[length]) * limit,
      from: from[position],
      to: to[position],
      limit
    };
  }

  const horizontal = createAxis("x", "width");
  const vertical = createAxis("y", "height");
  const updateInterval = selectOperation(region, [horizontal, vertical]);
  const [left, right] = updateInterval(horizontal);
  const [top, bottom] = updateInterval(vertical);
  return {
    x: left / pictureSize.width,
    y: top / pictureSize.height,
    width: (right - left) / pictureSize.width,
    height: (bottom - top) / pictureSize.height
  };
}

/** The largest size with the proportions of `content` that fits in `container`. */
export function computeFittedSize(content: Size, container: Size): Size {
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height
  );
  return { width: content.width * scale, height: content.height * scale };
}
