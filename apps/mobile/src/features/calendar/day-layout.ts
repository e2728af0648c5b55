import { MINUTES_PER_DAY, type TimeSpan } from "@chancery/shared";
import { minutesInHour } from "date-fns/constants";

// Dates and minutes are in the phone's zone. Instants are in UTC, so they compare as strings.

/** A shorter event is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface Block<Entry> extends MinuteRange {
  entry: Entry;
  columnIndex: number;
  columnSpan: number;
  columnCount: number;
}

export function getWallClockMinute(time: Date): number {
  return time.getHours() * minutesInHour + time.getMinutes();
}

export function listEntriesOfDay<Entry extends TimeSpan>(
  entries: Entry[],
  day: TimeSpan
): Entry[] {
  return entries.filter(({ start, end }) => start < day.end && end > day.start);
}

export function coversWholeDay(
  { start, end }: TimeSpan,
  day: TimeSpan
): boolean {
  return start <= day.start && end >= day.end;
}

export function clipToDay(
  { start, end }: TimeSpan,
  day: TimeSpan
): MinuteRange {
  return {
    startMinute: start <= day.start ? 0 : getWallClockMinute(new Date(start)),
    endMinute:
      end >= day.end ? MINUTES_PER_DAY : getWallClockMinute(new Date(end))
  };
}

function createBlock<Entry extends TimeSpan>(
  entry: Entry,
  day: TimeSpan
): Block<Entry> {
  const range = clipToDay(entry, day);
  const startMinute = Math.min(
    range.startMinute,
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES
  );
  const endMinute = Math.max(range.endMinute, startMinute + MIN_BLOCK_MINUTES);
  return {
    entry,
    startMinute,
    endMinute,
    columnIndex: 0,
    columnSpan: 1,
    columnCount: 1
  };
}

function listOverlappingColumns<Entry>(
  block: Block<Entry>,
  others: Block<Entry>[]
): number[] {
  return others
    .filter(
      other =>
        other.startMinute < block.endMinute &&
        block.startMinute < other.endMinute
    )
    .map(other => other.columnIndex);
}

/** Groups blocks that overlap directly or through others. `blocks` is sorted by start. */
function splitIntoClusters<Entry>(blocks: Block<Entry>[]): Block<Entry>[][] {
  const clusters: Block<Entry>[][] = [];
  let clusterEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= clusterEndMinute) clusters.push([]);
    clusters.at(-1)?.push(block);
    clusterEndMinute = Math.max(clusterEndMinute, block.endMinute);
  }
  return clusters;
}

/** Each block takes the first free column, then widens into the free columns at its right. */
function assignColumns<Entry>(cluster: Block<Entry>[]): Block<Entry>[] {
  const blocks: Block<Entry>[] = [];
  for (const block of cluster) {
    const usedIndexes = new Set(listOverlappingColumns(block, blocks));
    let columnIndex = 0;
    while (usedIndexes.has(columnIndex)) columnIndex += 1;
    blocks.push({ ...block, columnIndex });
  }
  const columnCount = Math.max(...blocks.map(block => block.columnIndex)) + 1;
  return blocks.map(block => {
    const indexesAtRight = listOverlappingColumns(block, blocks).filter(
      index => index > block.columnIndex
    );
    const columnSpan =
      Math.min(columnCount, ...indexesAtRight) - block.columnIndex;
    return { ...block, columnCount, columnSpan };
  });
}

/** Positions a day's entries so that those which overlap are side by side. */
export function layOutDay<Entry extends TimeSpan>(
  entries: Entry[],
  day: TimeSpan
): Block<Entry>[] {
  const blocks = entries
    .map(entry => createBlock(entry, day))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute ||
        second.endMinute - first.endMinute
    );
  return splitIntoClusters(blocks).flatMap(assignColumns);
}
