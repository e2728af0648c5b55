import { getFileKind } from "@chancery/shared";
import Film from "lucide-react-native/icons/film";
import Music from "lucide-react-native/icons/music";
import { useState, type ReactNode } from "react";
import type { FormFile } from "@chancery/client";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, ErrorState, IconTile } from "../../../components/ui";
import { useCachedFile } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { DarkTheme } from "../DarkTheme";
import { LoadingState } from "../LoadingState";
import { useShareFile } from "../use-share-file";
import { ViewerScreen } from "../ViewerScreen";

const ARTWORK_SIZE = 96;

function Player({ file }: { file: FormFile }): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = usePlatform().components;
  const { data, error, refetch } = useCachedFile(file);
  const shareFile = useShareFile();
  const [isUnplayable, setIsUnplayable] = useState(false);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <LoadingState message={t("files.downloading")} />;
  if (isUnplayable) {
    return (
      <EmptyState
        tone="neutral"
        icon={Film}
        message={t("files.unplayable")}
        action={{
          label: t("files.openElsewhere"),
          onPress: () => shareFile(file)
        }}
      />
    );
  }
  return (
    <>
      <VideoPlayer
        file={data.file}
        accessibilityLabel={file.name}
        onError={() => setIsUnplayable(true)}
      />
      {getFileKind(file.name) === "audio" && (
        <View style={styles.artwork}>
          <IconTile icon={Music} color="violet" size={ARTWORK_SIZE} />
        </View>
      )}
    </>
  );
}

export function MediaPlayerScreen({
  route
}: StackScreenProps<"MediaPlayer">): ReactNode {
  const { file } = route.params;
  return (
    <DarkTheme>
      <ViewerScreen file={file} canDownload>
        <Player file={file} />
      </ViewerScreen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  // Above the centre, where the system's player draws its controls.
  artwork: {
    position: "absolute",
    top: "20%",
    alignSelf: "center",
    pointerEvents: "none"
  }
});
