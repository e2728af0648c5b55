import type { LocalFile } from "@chancery/client";
import { MAX_ATTACHMENT_BYTES } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "../components/ui/toast-context";
import { useFormatters } from "../i18n";
import {
  usePlatform,
  type DocumentPickerOptions,
  type LocalImage,
  type LocalMedia,
  type LocalVideo,
  type MediaLibraryOptions
} from "../platform";

/** Each method resolves with nothing if the user cancels or the pick fails, which it has then explained. */
interface FilePicker {
  takePhoto: () => Promise<LocalImage[]>;
  recordVideo: () => Promise<LocalVideo[]>;
  pickFromLibrary: (options: MediaLibraryOptions) => Promise<LocalMedia[]>;
  pickDocuments: (options?: DocumentPickerOptions) => Promise<LocalFile[]>;
}

function getPickedFile(item: LocalFile | LocalMedia): LocalFile {
  return "file" in item ? item.file : item;
}

/** Files larger than `maxBytes` are refused, and the others of the same pick are kept. */
export function useFilePicker(maxBytes = MAX_ATTACHMENT_BYTES): FilePicker {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { showError, showToast } = useToast();
  const { documentPicker, mediaPicker, files } = usePlatform();

  async function runPicker<Item extends LocalFile | LocalMedia>(
    pickItems: () => Promise<Item[]>
  ): Promise<Item[]> {
    try {
      const items = await pickItems();
      const refusedFiles = items
        .map(getPickedFile)
        .filter(file => file.size > maxBytes);
      if (refusedFiles.length > 0) {
        const names = refusedFiles.map(file => file.name).join(", ");
        showToast(
          t("files.tooLarge", { names, limit: formatFileSize(maxBytes) }),
          { tone: "danger" }
        );
        await Promise.all(refusedFiles.map(file => files.deleteFile(file)));
      }
      return items.filter(item => !refusedFiles.includes(getPickedFile(item)));
    } catch (error) {
      showError(error);
      return [];
    }
  }

  function showVideoProgress(progress: number): void {
    const percent = Math.round(progress * 100);
    showToast(t("files.preparingVideo", { percent }), { tone: "info" });
  }

  const videoOptions = { onVideoProgress: showVideoProgress };
  return {
    takePhoto: () => runPicker(async () => [await mediaPicker.takePhoto()]),
    recordVideo: () =>
      runPicker(async () => [await mediaPicker.recordVideo(videoOptions)]),
    pickFromLibrary: options =>
      runPicker(() =>
        mediaPicker.pickFromLibrary({ ...options, ...videoOptions })
      ),
    pickDocuments: options =>
      runPicker(() => documentPicker.pickDocuments(options))
  };
}
