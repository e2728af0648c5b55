import type { ChatMessage } from "@chancery/client";
import type { FlashListRef } from "@shopify/flash-list";
import type { TimelineRow } from "./timeline-rows";

/** Of the message's height, or of the viewport's for a message that is taller. */
const MIN_VISIBLE_FRACTION = 0.5;

/** Distances are in viewport heights. */
export interface Viewport {
  visibleMessages: ChatMessage[];
  distanceToStart: number;
  distanceToEnd: number;
}

/**
 * FlashList's own viewability omits rows of a list that is shorter than its viewport, because it
 * keeps the initial scroll offset that such a list never reaches. This clamps that offset.
 */
export function measureViewport(list: FlashListRef<TimelineRow>): Viewport {
  const { height } = list.getWindowSize();
  const headerHeight = list.getFirstItemOffset();
  const maxOffset = Math.max(
    0,
    headerHeight + list.getChildContainerDimensions().height - height
  );
  const offset = Math.min(list.getAbsoluteLastScrollOffset(), maxOffset);

  function isRowVisible(index: number): boolean {
    const layout = list.getLayout(index);
    if (!layout?.height) return false;
    const top = headerHeight + layout.y - offset;
    const visibleHeight =
      Math.min(top + layout.height, height) - Math.max(top, 0);
    return (
      visibleHeight > Math.min(layout.height, height) * MIN_VISIBLE_FRACTION
    );
  }

  return {
    visibleMessages: (list.props.data ?? [])
      .filter((row, index) => row.type === "bubble" && isRowVisible(index))
      .map(row => row.message),
    distanceToStart: offset / height,
    distanceToEnd: (maxOffset - offset) / height
  };
}
