import { uploadAttachment } from "@chancery/client";
import { MAX_AVATAR_BYTES, type Topic } from "@chancery/shared";
import Camera from "lucide-react-native/icons/camera";
import Image from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActionSheet } from "../../components/ui";
import { useApiMutation, useFilePicker, useSession } from "../../hooks";
import type { LocalMedia } from "../../platform";

const AVATAR_TOPICS: Topic[] = ["accounts", "directory"];

interface AvatarEditor {
  isSaving: boolean;
  showAvatarActions: () => void;
}

export function useAvatarEditor(hasAvatar: boolean): AvatarEditor {
  const { t } = useTranslation();
  const { api } = useSession();
  const showActionSheet = useActionSheet();
  const picker = useFilePicker(MAX_AVATAR_BYTES);
  const setAvatar = useApiMutation("setAvatar", { invalidates: AVATAR_TOPICS });
  const removeAvatar = useApiMutation("removeAvatar", {
    invalidates: AVATAR_TOPICS
  });
  const [isUploading, setIsUploading] = useState(false);

  async function savePhoto([photo]: LocalMedia[]): Promise<void> {
    if (!photo) return;
    setIsUploading(true);
    try {
      const { url } = await uploadAttachment(api, photo.file);
      await setAvatar.mutateAsync({ body: { avatarUrl: url } });
    } finally {
      setIsUploading(false);
    }
  }

  function showAvatarActions(): void {
    showActionSheet({
      title: t("profile.photo.title"),
      actions: [
        {
          label: t("profile.photo.take"),
          icon: Camera,
          onPress: () => picker.takePhoto().then(savePhoto)
        },
        {
          label: t("profile.photo.choose"),
          icon: Image,
          onPress: () => picker.pickFromLibrary({ maxCount: 1 }).then(savePhoto)
        },
        hasAvatar && {
          label: t("profile.photo.remove"),
          icon: Trash,
          isDestructive: true,
          onPress: () => removeAvatar.mutateAsync()
        }
      ]
    });
  }

  return { isSaving: isUploading || removeAvatar.isPending, showAvatarActions };
}
