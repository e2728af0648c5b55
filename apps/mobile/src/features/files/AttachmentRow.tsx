import type { FormFile } from "@chancery/client";
import { getFileKind } from "@chancery/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  FileIcon,
  RemoteImage,
  Row,
  RowGroup,
  type RowProps
} from "../../components/ui";
import { useFormatters } from "../../i18n";
import { radius } from "../../styles";
import { useOpenAttachment } from "./use-open-attachment";

interface AttachmentRowProps extends Partial<RowProps> {
  file: FormFile;
}

/** A file's icon, name and size. By default a tap opens it. */
export function AttachmentRow({
  file,
  ...rowProps
}: AttachmentRowProps): ReactNode {
  const { formatFileSize } = useFormatters();
  const openAttachment = useOpenAttachment();
  return (
    <Row
      title={file.name}
      subtitle={formatFileSize(file.size)}
      leading={
        <View>
          <FileIcon name={file.name} />
          {getFileKind(file.name) === "image" && (
            <RemoteImage isTransparent source={file} style={styles.thumbnail} />
          )}
        </View>
      }
      onPress={() => openAttachment(file)}
      {...rowProps}
    />
  );
}

interface AttachmentListProps {
  title?: string;
  files: FormFile[];
}

/** Renders nothing without files. */
export function AttachmentList({
  title,
  files
}: AttachmentListProps): ReactNode {
  if (files.length === 0) return null;
  return (
    <RowGroup title={title}>
      {files.map(file => (
        <AttachmentRow key={file.id} file={file} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...StyleSheet.absoluteFill, borderRadius: radius.sm }
});
