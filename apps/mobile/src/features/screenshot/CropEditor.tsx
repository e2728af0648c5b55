import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { RemoteImage } from "../../components/ui";
import type { CropRegion, LocalImage } from "../../platform";
import { createStyles, radius } from "../../styles";
import {
  applyDrag,
  computeFittedSize,
  EDGE_HIT_SLOP,
  type Point,
  type Size
} from "./crop-geometry";

const HANDLE_SIZE = 16;
/** A shorter drag is a tap, which must not replace the box. */
const MIN_DRAG_DISTANCE = 6;

interface CropEditorProps {
  image: LocalImage;
  region: CropRegion;
  onChange: (region: CropRegion) => void;
}

interface ActiveDrag {
  initialRegion: CropRegion;
  /** The touch's start, relative to the picture and to the page. */
  from: Point;
  pageFrom: Point;
  hasMoved: boolean;
}

/** Shows `image` as large as its container allows, with a crop box that the user drags. */
export function CropEditor(props: CropEditorProps): ReactNode {
  const styles = useStyles();
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({
          width: layout.width - 2 * EDGE_HIT_SLOP,
          height: layout.height - 2 * EDGE_HIT_SLOP
        })
      }
      style={styles.container}
    >
      {containerSize && (
        <CropSurface
          {...props}
          size={computeFittedSize(props.image, containerSize)}
        />
      )}
    </View>
  );
}

function CropSurface({
  image,
  region,
  size,
  onChange
}: CropEditorProps & { size: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragRef = useRef<ActiveDrag>(null);

  function startDrag({
    nativeEvent: { locationX, locationY, pageX, pageY }
  }: GestureResponderEvent): void {
    dragRef.current = {
      initialRegion: region,
      from: { x: locationX - EDGE_HIT_SLOP, y: locationY - EDGE_HIT_SLOP },
      pageFrom: { x: pageX, y: pageY },
      hasMoved: false
    };
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    if (!drag) return;
    const { initialRegion, from, pageFrom } = drag;
    const deltaX = nativeEvent.pageX - pageFrom.x;
    const deltaY = nativeEvent.pageY - pageFrom.y;
    drag.hasMoved ||= Math.hypot(deltaX, deltaY) >= MIN_DRAG_DISTANCE;
    if (!drag.hasMoved) return;
    const to = { x: from.x + deltaX, y: from.y + deltaY };
    onChange(applyDrag(initialRegion, { from, to }, size));
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={styles.surface}
    >
      <View
        accessible
        role="img"
        aria-label={t("screenshot.picture")}
        style={size}
      >
        <RemoteImage source={image.file} style={StyleSheet.absoluteFill} />
        <CropBox region={region} size={size} />
      </View>
    </View>
  );
}

function CropBox({
  region,
  size
}: {
  region: CropRegion;
  size: Size;
}): ReactNode {
  const styles = useStyles();
  const left = region.x * size.width;
  const top = region.y * size.height;
  const width = region.width * size.width;
  const height = region.height * size.height;
  const corners = [
    { left, top },
    { left: left + width, top },
    { left, top: top + height },
    { left: left + width, top: top + height }
  ];
  return (
    <>
      <View
        style={[
          styles.scrim,
          {
            borderLeftWidth: left,
            borderTopWidth: top,
            borderRightWidth: Math.max(0, size.width - left - width),
            borderBottomWidth: Math.max(0, size.height - top - height)
          }
        ]}
      />
      <View style={[styles.box, { left, top, width, height }]} />
      {corners.map((corner, index) => (
        <View key={index} style={[styles.handle, corner]} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  // "box-only" makes each touch's location relative to this view.
  surface: { padding: EDGE_HIT_SLOP, pointerEvents: "box-only" },
  scrim: { ...StyleSheet.absoluteFill, borderColor: colors.pictureScrim },
  box: { position: "absolute", borderWidth: 2, borderColor: colors.accent },
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent
  }
}));
