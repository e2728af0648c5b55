import assert from "node:assert/strict";
import { test } from "node:test";
import { PEER_TIMEOUT_MS, PeerTracker } from "../src/cluster/peer_tracker";

test("a skipped sequence number is reported once", () => {
  const tracker = new PeerTracker();
  assert.deepEqual(
    [1, 2, 4, 5].map(sequence =>
      tracker.recordPublication("peer", sequence, 0)
    ),
    [true, true, false, true]
  );
});

test("a peer first observed after its first publication is reported", () => {
  assert.equal(new PeerTracker().recordPublication("peer", 7, 0), false);
});

test("a peer without heartbeats times out once", () => {
  const tracker = new PeerTracker();
  tracker.recordPublication("peer", 1, 0);
  assert.deepEqual(
    [0, 1, 2].map(offsetMs =>
      tracker.removeTimedOutPeers(PEER_TIMEOUT_MS + offsetMs)
    ),
    [0, 1, 0]
  );
});
