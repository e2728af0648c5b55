import type { DriveItem } from "@chancery/shared";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../../components/ui";
import { spacing } from "../../../styles";
import { useUploadDocuments } from "../uploads/use-upload-documents";
import { useUploadPhotos } from "../uploads/use-upload-photos";
import { useCreateFolder } from "../use-create-folder";

export function FolderFooter({ folder }: { folder: DriveItem }): ReactNode {
  const { t } = useTranslation();
  const createFolder = useCreateFolder();
  const uploadDocuments = useUploadDocuments();
  const uploadPhotos = useUploadPhotos();
  const target = { parentId: folder.id };
  return (
    <View style={styles.row}>
      <IconButton
        variant="outlined"
        icon={FolderPlus}
        label={t("drive.actions.newFolder")}
        onPress={() => createFolder(folder.id)}
      />
      <IconButton
        variant="outlined"
        icon={ImagePlus}
        label={t("files.addPhoto")}
        onPress={() => uploadPhotos(target)}
      />
      <Button
        isCompact
        icon={Upload}
        label={t("drive.actions.upload")}
        onPress={() => uploadDocuments(target)}
        style={styles.upload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  upload: { flex: 1 }
});
