import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  addSeqs,
  containsSeq,
  countSeqs,
  mergeSeqRanges,
  subtractSeqRanges
} from "../src";

const seqsArbitrary = fc.array(fc.nat(30), { maxLength: 25, size: "max" });

function assertRangesHold(ranges, expectedSeqs) {
  assert.equal(countSeqs(ranges), new Set(expectedSeqs).size);
  assert.ok(expectedSeqs.every(seq => containsSeq(ranges, seq)));
}

for (const [title, combineRanges, combineSeqs] of [
  [
    "merging ranges is set union",
    mergeSeqRanges,
    (first, second) => [...first, ...second]
  ],
  [
    "subtracting ranges is set difference",
    subtractSeqRanges,
    (first, second) => first.filter(seq => !second.includes(seq))
  ]
]) {
  test(title, () =>
    fc.assert(
      fc.property(seqsArbitrary, seqsArbitrary, (first, second) =>
        assertRangesHold(
          combineRanges(addSeqs([], first), addSeqs([], second)),
          combineSeqs(first, second)
        )
      ),
      { seed: 1 }
    )
  );
}
