import type { FormFile } from "@chancery/client";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui";
import { useSession } from "../../hooks";
import { usePlatform } from "../../platform";

/** Returns a function that downloads a picture or a video and saves it to the camera roll. */
export function useSaveToPhotos(): (file: FormFile) => Promise<void> {
  const { t } = useTranslation();
  const { fileCache } = useSession();
  const { cameraRoll } = usePlatform();
  const { showToast } = useToast();
  return async file => {
    await cameraRoll.saveFile(await fileCache.fetchFile(file));
    showToast(t("files.savedToPhotos"));
  };
}
