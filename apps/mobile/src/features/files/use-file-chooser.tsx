import type { FormFile } from "@chancery/client";
import { MAX_ATTACHMENT_BYTES } from "@chancery/shared";
import Camera from "lucide-react-native/icons/camera";
import File from "lucide-react-native/icons/file";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import {
  ActionSheetRow,
  SheetPanel,
  useOverlay,
  useToast
} from "../../components/ui";
import { useFilePicker } from "../../hooks";
import type { LocalMedia } from "../../platform";
import { useDriveAttachmentPicker } from "../drive";

type PickFiles = (maxCount: number) => Promise<FormFile[]>;

export interface FileChooserOptions {
  maxBytes?: number;
  acceptsOnlyPictures?: boolean;
}

function listMediaFiles(items: LocalMedia[]): FormFile[] {
  return items.map(item => item.file);
}

/** Returns a function that asks where the files come from, and resolves with at most `maxCount` of them. */
export function useFileChooser({
  maxBytes = MAX_ATTACHMENT_BYTES,
  acceptsOnlyPictures
}: FileChooserOptions = {}): (maxCount: number) => Promise<FormFile[]> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const openOverlay = useOverlay();
  const picker = useFilePicker(maxBytes);
  const pickFromDrive = useDriveAttachmentPicker(maxBytes);

  const takePhoto: PickFiles = () => picker.takePhoto().then(listMediaFiles);
  const pickPhotos: PickFiles = maxCount =>
    picker.pickFromLibrary({ maxCount }).then(listMediaFiles);
  const pickDocuments: PickFiles = maxCount =>
    picker.pickDocuments({ allowMultiple: maxCount > 1 });

  return async maxCount => {
    const pickFiles = await openOverlay<PickFiles>(close => (
      <SheetPanel
        title={t(acceptsOnlyPictures ? "files.addPhoto" : "files.addFile")}
      >
        <ActionSheetRow
          label={t("files.takePhoto")}
          icon={Camera}
          onPress={() => close(takePhoto)}
        />
        <ActionSheetRow
          label={t("files.choosePhoto")}
          icon={Images}
          onPress={() => close(pickPhotos)}
        />
        {!acceptsOnlyPictures && (
          <>
            <ActionSheetRow
              label={t("files.chooseFile")}
              icon={File}
              onPress={() => close(pickDocuments)}
            />
            <ActionSheetRow
              label={t("drive.picker.fromDrive")}
              icon={HardDrive}
              onPress={() => close(pickFromDrive)}
            />
          </>
        )}
      </SheetPanel>
    ));
    const files = (await pickFiles?.(maxCount)) ?? [];
    if (files.length > maxCount) {
      showToast(t("files.tooMany", { count: files.length - maxCount }), {
        tone: "danger"
      });
    }
    return files.slice(0, maxCount);
  };
}
