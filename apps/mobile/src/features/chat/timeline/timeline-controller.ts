import type { ChatClient, ChatTimeline } from "@chancery/client";
import type { Message } from "@chancery/shared";
import type { FlashListRef } from "@shopify/flash-list";
import { createRef } from "react";
import { createStore } from "zustand";
import { findRowIndex, type TimelineRow } from "./timeline-rows";
import { measureViewport, type Viewport } from "./viewport";

/** In viewport heights. Within this distance of its end, the list follows new messages. */
export const AUTOSCROLL_DISTANCE = 0.15;
const PREFETCH_DISTANCE = 2;

type MessageTarget = { seq: number } | { id: string };

/** The list is remounted for each `key`. It starts at `seq`, or at its end for null. */
export interface ListAnchor {
  key: number;
  seq: number | null;
}

interface ScrollState {
  /** Null until the opening position has loaded. */
  anchor: ListAnchor | null;
  unreadDividerSeq: number | null;
  highlightedId: string | null;
  firstVisibleSeq: number | null;
  isAtEnd: boolean;
}

/** Scrolls and pages one chat screen's list, and marks its visible messages as read. */
export class TimelineController {
  readonly listRef = createRef<FlashListRef<TimelineRow>>();
  readonly timeline: ChatTimeline;
  readonly store = createStore<ScrollState>(() => ({
    anchor: null,
    unreadDividerSeq: null,
    highlightedId: null,
    firstVisibleSeq: null,
    isAtEnd: true
  }));
  private listHeight = 0;

  constructor(
    private readonly chat: ChatClient,
    private readonly conversationId: string
  ) {
    this.timeline = chat.createTimeline(conversationId);
  }

  /** Shows the newest message if none is unread, or if the unread one cannot be loaded. */
  async showFirstUnread(): Promise<void> {
    const seq =
      this.chat.conversationStore.getState()[this.conversationId]
        ?.firstUnreadSeq ?? null;
    this.store.setState({ unreadDividerSeq: seq });
    if (seq === null) this.showLatestMessage();
    else await this.scrollToMessage({ seq });
  }

  /** Rejects if the message cannot be loaded. */
  async highlightMessage(target: MessageTarget): Promise<void> {
    const message = await this.scrollToMessage(target);
    const { failedLoad } = this.timeline.store.getState();
    if (message) this.store.setState({ highlightedId: message.id });
    else if (failedLoad) throw failedLoad.error;
  }

  showLatestMessage(): void {
    const list = this.listRef.current;
    if (this.timeline.store.getState().hasNewer) {
      this.timeline.jumpToLatestMessage();
      this.remountList(null);
    } else if (list) {
      list.scrollToEnd({ animated: false });
    } else {
      this.remountList(null);
    }
  }

  /** FlashList stops following its end when its height drops by more than AUTOSCROLL_DISTANCE at once, as under a keyboard. */
  handleListResize(height: number): void {
    if (height < this.listHeight && this.store.getState().isAtEnd) {
      this.listRef.current?.scrollToEnd({ animated: false });
    }
    this.listHeight = height;
  }

  /** Call it only while the user can see the list, and after its first layout. */
  processViewport(): void {
    if (!this.listRef.current) return;
    const viewport = measureViewport(this.listRef.current);
    const sentMessages = viewport.visibleMessages.filter(
      ({ state }) => state === "sent"
    );
    this.chat.markMessagesRead(this.conversationId, sentMessages);
    this.store.setState({
      firstVisibleSeq: sentMessages[0]?.seq ?? null,
      isAtEnd:
        viewport.distanceToEnd <= AUTOSCROLL_DISTANCE &&
        !this.timeline.store.getState().hasNewer
    });
    this.prefetchPage(viewport);
  }

  /** Loads at the nearer edge only. A failed load waits for the user's retry. */
  private prefetchPage({ distanceToStart, distanceToEnd }: Viewport): void {
    const { hasNewer, failedLoad } = this.timeline.store.getState();
    if (hasNewer && distanceToEnd <= distanceToStart) {
      if (distanceToEnd < PREFETCH_DISTANCE && failedLoad?.kind !== "newer") {
        void this.timeline.loadNewerPage();
      }
    } else if (
      distanceToStart < PREFETCH_DISTANCE &&
      failedLoad?.kind !== "older"
    ) {
      void this.timeline.loadOlderPage();
    }
  }

  private async scrollToMessage(
    target: MessageTarget
  ): Promise<Message | undefined> {
    const previousMessages = this.timeline.store.getState().messages;
    const message = await this.timeline.jumpToMessage(target);
    if (!message) {
      if (!this.store.getState().anchor) this.remountList(null);
      return undefined;
    }
    const list = this.listRef.current;
    const index = findRowIndex(list?.props.data ?? [], message.seq);
    if (list && index !== undefined && previousMessages.includes(message)) {
      void list.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    } else {
      this.remountList(message.seq);
    }
    return message;
  }

  private remountList(seq: number | null): void {
    this.store.setState(({ anchor }) => ({
      anchor: { key: (anchor?.key ?? 0) + 1, seq }
    }));
  }
}
