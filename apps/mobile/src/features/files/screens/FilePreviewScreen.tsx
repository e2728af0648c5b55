import type { FormFile } from "@chancery/client";
import { isPreviewable } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Button,
  ErrorState,
  FileIcon,
  Text
} from "../../../components/ui";
import { translateError } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { isAccessError } from "../../../session/query-client";
import { spacing } from "../../../styles";
import { useDraftUpload } from "../fields/use-draft-upload";
import { LoadingState } from "../LoadingState";
import { PageViewer } from "../preview/PageViewer";
import { usePreviewQuery } from "../preview/use-preview-query";
import { useShareFile } from "../use-share-file";
import { ViewerScreen } from "../ViewerScreen";

const NO_PREVIEW_STATUS = 409;

interface NoPreviewProps {
  file: FormFile;
  reason: string;
  canDownload: boolean;
}

function NoPreview({ file, reason, canDownload }: NoPreviewProps): ReactNode {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  return (
    <View style={styles.noPreview}>
      <FileIcon name={file.name} size={72} />
      <Text variant="rowTitle" align="center" numberOfLines={3}>
        {file.name}
      </Text>
      <Text color="textSecondary" align="center">
        {reason}
      </Text>
      {canDownload && (
        <Button
          isCompact
          label={t("files.openElsewhere")}
          onPress={() => shareFile(file)}
        />
      )}
    </View>
  );
}

export function FilePreviewScreen({
  route
}: StackScreenProps<"FilePreview">): ReactNode {
  const { t } = useTranslation();
  const { file, source, initialPageNumber = 1 } = route.params;
  // The server draws the pages, so a file that is still only on this phone is uploaded first.
  const { state: upload, retryUpload } = useDraftUpload(file);
  const {
    data: preview,
    error,
    refetch
  } = usePreviewQuery(source, upload.status === "uploaded");
  const canDownload =
    preview?.canDownload ?? (route.params.canDownload && !isAccessError(error));

  function renderNoPreview(reason: string): ReactNode {
    return <NoPreview file={file} reason={reason} canDownload={canDownload} />;
  }

  function renderContent(): ReactNode {
    if (!isPreviewable(file.name)) {
      return renderNoPreview(t("errors.preview_unsupported"));
    }
    if (upload.status === "waiting") {
      return renderNoPreview(t("files.previewOffline"));
    }
    if (upload.status === "failed") {
      return <ErrorState error={upload.error} onRetry={retryUpload} />;
    }
    if (error?.status === NO_PREVIEW_STATUS) {
      return renderNoPreview(translateError(t, error));
    }
    if (!preview && error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!preview) return <LoadingState message={t("files.preparingPreview")} />;
    return (
      <>
        {preview.isSimplified && (
          <Banner isInset message={t("files.simplified")} />
        )}
        <PageViewer
          // Pages are loaded again when the watermark or their number changes.
          key={`${preview.canDownload}/${preview.pages.length}`}
          source={source}
          pages={preview.pages}
          initialPageNumber={Math.min(initialPageNumber, preview.pages.length)}
          label={file.name}
          onAccessLost={refetch}
        />
      </>
    );
  }

  return (
    <ViewerScreen
      file={file}
      canDownload={canDownload}
      subtitle={preview && !canDownload ? t("files.viewOnly") : undefined}
    >
      {renderContent()}
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  noPreview: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl
  }
});
