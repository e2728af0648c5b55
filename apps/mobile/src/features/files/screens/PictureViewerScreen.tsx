import type { FormFile } from "@chancery/client";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../../components/ui";
import { useCachedFile } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DarkTheme } from "../DarkTheme";
import { LoadingState } from "../LoadingState";
import { ZoomablePicture } from "../pictures/ZoomablePicture";
import { buildAttachmentPreviewParams } from "../preview/preview-source";
import { ViewerControls } from "../ViewerControls";
import { ViewerScreen } from "../ViewerScreen";

interface PictureProps {
  file: FormFile;
  onSwipe: (step: number) => void;
  onDecodeError: () => void;
}

/** Shows the thumbnail until the full picture has arrived. */
function Picture({ file, ...handlers }: PictureProps): ReactNode {
  const { t } = useTranslation();
  const original = useCachedFile(file);
  const thumbnail = useCachedFile(file, "large");
  const uri = original.data?.uri ?? thumbnail.data?.uri;
  if (uri) return <ZoomablePicture uri={uri} label={file.name} {...handlers} />;
  if (original.error) {
    return <ErrorState error={original.error} onRetry={original.refetch} />;
  }
  return <LoadingState message={t("files.downloading")} />;
}

export function PictureViewerScreen({
  route,
  navigation
}: StackScreenProps<"PictureViewer">): ReactNode {
  const { t } = useTranslation();
  const { files, initialIndex = 0 } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const file = files[index];
  if (!file) return null;

  function moveIndex(step: number): void {
    if (files[index + step]) setIndex(index + step);
  }

  return (
    <DarkTheme>
      <ViewerScreen file={file} canDownload>
        <Picture
          key={file.id}
          file={file}
          onSwipe={moveIndex}
          // The server can draw formats that the phone cannot, or else says what is wrong.
          onDecodeError={() =>
            navigation.replace(
              "FilePreview",
              buildAttachmentPreviewParams(file)
            )
          }
        />
        {files.length > 1 && (
          <ViewerControls
            positionText={t("files.photoPosition", {
              number: index + 1,
              total: files.length
            })}
            startButton={{
              label: t("files.previousPhoto"),
              icon: ChevronLeft,
              isDisabled: index === 0,
              onPress: () => moveIndex(-1)
            }}
            endButton={{
              label: t("files.nextPhoto"),
              icon: ChevronRight,
              isDisabled: index === files.length - 1,
              onPress: () => moveIndex(1)
            }}
          />
        )}
      </ViewerScreen>
    </DarkTheme>
  );
}
