import { z } from "zod";

/** A set of sequence numbers as sorted, disjoint `[start, end)` pairs. */
export const seqRangesSchema = z.array(z.tuple([z.int(), z.int()]));
export type SeqRanges = z.infer<typeof seqRangesSchema>;

/** Sorts `[start, end)` pairs, and joins those that overlap or touch. */
export function mergeRanges(ranges: SeqRanges): SeqRanges {
  const sortedRanges = [...ranges].sort((left, right) => left[0] - right[0]);
  const mergedRanges: SeqRanges = [];
  for (const [start, end] of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange[1]) {
      previousRange[1] = Math.max(previousRange[1], end);
    } else {
      mergedRanges.push([start, end]);
    }
  }
  return mergedRanges;
}

export function mergeSeqRanges(first: SeqRanges, second: SeqRanges): SeqRanges {
  return mergeRanges([...first, ...second]);
}

export function addSeqs(ranges: SeqRanges, seqs: number[]): SeqRanges {
  return mergeSeqRanges(
    ranges,
    seqs.map(seq => [seq, seq + 1])
  );
}

export function containsSeq(ranges: SeqRanges, seq: number): boolean {
  return ranges.some(([start, end]) => start <= seq && seq < end);
}

export function countSeqs(ranges: SeqRanges): number {
  return ranges.reduce((count, [start, end]) => count + end - start, 0);
}

export function subtractSeqRanges(
  ranges: SeqRanges,
  excludedRanges: SeqRanges
): SeqRanges {
  return ranges.flatMap(([start, end]) => {
    const remainingRanges: SeqRanges = [];
    let nextStart = start;
    for (const [excludedStart, excludedEnd] of excludedRanges) {
      if (excludedStart >= end) break;
      if (excludedStart > nextStart) {
        remainingRanges.push([nextStart, excludedStart]);
      }
      nextStart = Math.max(nextStart, excludedEnd);
    }
    if (nextStart < end) remainingRanges.push([nextStart, end]);
    return remainingRanges;
  });
}
