import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { memo, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ErrorState, Spinner } from "../../../components/ui";
import { useDayKey } from "../../../hooks";
import { sizes, spacing } from "../../../styles";
import { MessageRow } from "../bubbles/MessageRow";
import { useChatScreen } from "../chat-screen-context";
import { JumpButtons } from "./JumpButtons";
import { PagingRow } from "./PagingRow";
import { AUTOSCROLL_DISTANCE, type ListAnchor } from "./timeline-controller";
import {
  buildTimelineRows,
  findRowIndex,
  type TimelineRow
} from "./timeline-rows";
import {
  DateLine,
  NoticeLine,
  SystemLine,
  UnreadDivider
} from "./TimelineLines";
import { useViewportTracking } from "./use-viewport-tracking";

const KEEP_POSITION = { startRenderingFromBottom: true };
const FOLLOW_NEW_MESSAGES = {
  ...KEEP_POSITION,
  autoscrollToBottomThreshold: AUTOSCROLL_DISTANCE,
  animateAutoScrollToBottom: false
};
/** Leaves part of the preceding message visible above the anchor. */
const ANCHOR_OFFSET = { viewOffset: -sizes.header };
const OLDER_EDGE = <PagingRow direction="older" />;
const NEWER_EDGE = <PagingRow direction="newer" />;

function renderRow({
  item: { type, message, isRunStart = false }
}: ListRenderItemInfo<TimelineRow>): ReactElement {
  switch (type) {
    case "date":
      return <DateLine sentAt={message.sentAt} />;
    case "unread":
      return <UnreadDivider />;
    case "system":
      return <SystemLine message={message} />;
    case "bubble":
      return <MessageRow message={message} isRunStart={isRunStart} />;
  }
}

function getRowKey({ key }: TimelineRow): string {
  return key;
}

function getRecyclingType({ type, message }: TimelineRow): string {
  return type === "bubble" ? message.kind : type;
}

/** The messages of the enclosing chat screen, or their loading, error or empty state. */
export const Timeline = memo(function Timeline(): ReactNode {
  const { controller } = useChatScreen();
  const anchor = useStore(controller.store, state => state.anchor);
  const hasMessages = useStore(
    controller.timeline.store,
    state => state.messages.length > 0
  );
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) =>
        controller.handleListResize(nativeEvent.layout.height)
      }
    >
      {anchor && hasMessages ? (
        <>
          <MessageList key={anchor.key} anchor={anchor} />
          <JumpButtons />
        </>
      ) : (
        <View style={styles.placeholder}>
          {anchor ? <EmptyTimeline /> : <Spinner />}
        </View>
      )}
    </View>
  );
});

export function EmptyTimeline(): ReactNode {
  const { t } = useTranslation();
  const { timeline } = useChatScreen().controller;
  const { hasOlder, failedLoad } = useStore(timeline.store);
  if (failedLoad) {
    return (
      <ErrorState
        error={failedLoad.error}
        onRetry={() => timeline.loadOlderPage()}
      />
    );
  }
  return hasOlder ? (
    <Spinner style={styles.fill} />
  ) : (
    <NoticeLine text={t("chatScreens.timeline.empty")} />
  );
}

function MessageList({ anchor }: { anchor: ListAnchor }): ReactNode {
  const { t } = useTranslation();
  const { controller } = useChatScreen();
  const { messages, hasOlder, hasNewer, failedLoad } = useStore(
    controller.timeline.store
  );
  const unreadDividerSeq = useStore(
    controller.store,
    state => state.unreadDividerSeq
  );
  const trackViewport = useViewportTracking();
  const dayKey = useDayKey();
  const hasLeadingDate = !hasOlder || failedLoad?.kind === "older";
  const rows = useMemo(
    () => buildTimelineRows(messages, { unreadDividerSeq, hasLeadingDate }),
    [messages, unreadDividerSeq, hasLeadingDate]
  );

  return (
    <FlashList
      ref={controller.listRef}
      role="region"
      aria-label={t("chatScreens.timeline.label")}
      tabIndex={0}
      data={rows}
      extraData={dayKey}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRecyclingType}
      initialScrollIndex={findRowIndex(rows, anchor.seq)}
      initialScrollIndexParams={anchor.seq === null ? undefined : ANCHOR_OFFSET}
      maintainVisibleContentPosition={
        hasNewer ? KEEP_POSITION : FOLLOW_NEW_MESSAGES
      }
      ListHeaderComponent={OLDER_EDGE}
      ListFooterComponent={hasNewer ? NEWER_EDGE : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={trackViewport}
      onCommitLayoutEffect={trackViewport}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flex: 1, justifyContent: "center", padding: spacing.gutter }
});
