import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Spinner, Touchable } from "../../../components/ui";
import { sizes } from "../../../styles";
import { useChatScreen } from "../chat-screen-context";
import { NoticeLine } from "./TimelineLines";

/** An edge of the loaded messages. It keeps its height when empty, so that the last page does not shift the list. */
export function PagingRow({
  direction
}: {
  direction: "older" | "newer";
}): ReactNode {
  const { t } = useTranslation();
  const { timeline } = useChatScreen().controller;
  const isOlder = direction === "older";
  const hasMore = useStore(timeline.store, state =>
    isOlder ? state.hasOlder : state.hasNewer
  );
  const hasFailed = useStore(
    timeline.store,
    state => state.failedLoad?.kind === direction
  );

  if (hasMore && hasFailed) {
    return (
      <Touchable
        feedback="scale"
        onPress={() =>
          isOlder ? timeline.loadOlderPage() : timeline.loadNewerPage()
        }
        style={styles.row}
      >
        <NoticeLine text={t("chatScreens.timeline.pageFailed")} />
      </Touchable>
    );
  }
  return <View style={styles.row}>{hasMore && <Spinner />}</View>;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: "center" }
});
