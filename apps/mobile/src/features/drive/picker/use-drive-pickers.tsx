import type { Attachment, DriveItem, DriveItemDetails } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { Button, useOverlay, type RowProps } from "../../../components/ui";
import { useApiCall } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { DrivePicker } from "./DrivePicker";

interface FolderPickerOptions {
  title: string;
  confirmLabel: string;
  /** Neither this item nor its current folder can be chosen. */
  movedItem?: DriveItemDetails;
}

/** Returns a function that resolves with a folder to which the user may upload, or with null. */
export function useDriveFolderPicker(): (
  options: FolderPickerOptions
) => Promise<DriveItem | null> {
  const openOverlay = useOverlay();
  return ({ title, confirmLabel, movedItem }) =>
    openOverlay<DriveItem>(close => (
      <DrivePicker
        title={title}
        initialPath={movedItem?.ancestors}
        getRowProps={item => ({
          isDisabled: item.isFolder && item.id === movedItem?.id
        })}
        renderFooter={folder => (
          <Button
            label={confirmLabel}
            isDisabled={
              !folder?.permissions.upload || folder.id === movedItem?.parentId
            }
            onPress={() => close(folder ?? null)}
          />
        )}
      />
    ));
}

/** Returns a function that resolves with a file that the user may download, or with null. */
export function useDriveFilePicker(): (
  maxBytes?: number
) => Promise<DriveItem | null> {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const openOverlay = useOverlay();

  function describeRefusal(
    file: DriveItem,
    maxBytes: number
  ): string | undefined {
    if (!file.permissions.download) return t("drive.picker.viewOnly");
    if (file.size > maxBytes) {
      return t("drive.picker.tooLarge", { limit: formatFileSize(maxBytes) });
    }
    return undefined;
  }

  return (maxBytes = Infinity) =>
    openOverlay<DriveItem>(close => {
      function getRowProps(item: DriveItem): Partial<RowProps> {
        if (item.isFolder) return {};
        const refusal = describeRefusal(item, maxBytes);
        return {
          subtitle: refusal,
          isDisabled: refusal !== undefined,
          onPress: () => close(item)
        };
      }
      return (
        <DrivePicker
          title={t("drive.picker.chooseFile")}
          getRowProps={getRowProps}
        />
      );
    });
}

/** Returns a function that resolves with the chosen file as an unattached attachment, or with none. */
export function useDriveAttachmentPicker(
  maxBytes: number
): () => Promise<Attachment[]> {
  const pickFile = useDriveFilePicker();
  const callApi = useApiCall();
  return async () => {
    const file = await pickFile(maxBytes);
    if (!file) return [];
    return [
      await callApi("createAttachmentFromDrive", { params: { id: file.id } })
    ];
  };
}
