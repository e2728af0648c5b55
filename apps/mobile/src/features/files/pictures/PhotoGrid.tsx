import type { FormFile } from "@chancery/client";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RemoteImage, Touchable } from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { radius, spacing } from "../../../styles";

interface PhotoGridProps extends PropsWithChildren {
  files: FormFile[];
  /** Drawn over each photo. `label` is the photo's accessible name. */
  renderOverlay?: (file: FormFile, label: string) => ReactNode;
}

export function PhotoGridCell({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.cell}>
      <View style={styles.square}>{children}</View>
    </View>
  );
}

/** Three columns of photos that open in the viewer. `children` are further cells. */
export function PhotoGrid({
  files,
  renderOverlay,
  children
}: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.grid}>
      {files.map((file, index) => {
        const label = t("files.photoPosition", {
          number: index + 1,
          total: files.length
        });
        return (
          <PhotoGridCell key={file.id}>
            <Touchable
              aria-label={label}
              onPress={() =>
                navigation.navigate("PictureViewer", {
                  files,
                  initialIndex: index
                })
              }
              style={StyleSheet.absoluteFill}
            >
              <RemoteImage source={file} style={StyleSheet.absoluteFill} />
            </Touchable>
            {renderOverlay?.(file, label)}
          </PhotoGridCell>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  square: { aspectRatio: 1, borderRadius: radius.md, overflow: "hidden" }
});
