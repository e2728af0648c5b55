export const PEER_TIMEOUT_MS = 6000;

interface Peer {
  sequence: number;
  receivedAtMs: number;
}

/** Detects lost publications from the sequence numbers and heartbeats of the other servers. */
export class PeerTracker {
  private readonly peersById = new Map<string, Peer>();

  /** Returns false if an earlier publication of this server was not received. */
  recordPublication(
    serverId: string,
    sequence: number,
    nowMs: number
  ): boolean {
    const previousSequence = this.peersById.get(serverId)?.sequence ?? 0;
    this.peersById.set(serverId, { sequence, receivedAtMs: nowMs });
    return sequence === previousSequence + 1;
  }

  removePeer(serverId: string): void {
    this.peersById.delete(serverId);
  }

  /** Returns how many peers timed out. Each may have crashed between a commit and its publication. */
  removeTimedOutPeers(nowMs: number): number {
    const previousCount = this.peersById.size;
    for (const [serverId, peer] of this.peersById) {
      if (nowMs - peer.receivedAtMs > PEER_TIMEOUT_MS) {
        this.peersById.delete(serverId);
      }
    }
    return previousCount - this.peersById.size;
  }
}
