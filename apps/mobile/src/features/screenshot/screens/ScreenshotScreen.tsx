import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow, Screen } from "../../../components/ui";
import { useSession } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { useSendToChats } from "../../chat";
import { useSaveToPhotos } from "../../files";
import { FULL_REGION, isFullRegion } from "../crop-geometry";
import { CropEditor } from "../CropEditor";

export function ScreenshotScreen({
  navigation,
  route
}: StackScreenProps<"Screenshot">): ReactNode {
  const { image } = route.params;
  const { t } = useTranslation();
  const { chat } = useSession();
  const { screenCapture, files } = usePlatform();
  const sendToChats = useSendToChats();
  const saveToPhotos = useSaveToPhotos();
  const [region, setRegion] = useState(FULL_REGION);

  // On iOS, the back swipe would take over a drag to the right.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation]
  );
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        () => void files.deleteFile(image.file)
      ),
    [navigation, files, image]
  );

  async function sendScreenshot(): Promise<void> {
    // Each message owns its file, so each chat gets its own crop.
    const isSent = await sendToChats(async conversationId =>
      chat.sendMessage(
        conversationId,
        await screenCapture.cropImage(image, region)
      )
    );
    if (isSent) navigation.goBack();
  }

  async function saveScreenshot(): Promise<void> {
    const { file } = await screenCapture.cropImage(image, region);
    try {
      await saveToPhotos(file);
    } finally {
      await files.deleteFile(file);
    }
  }

  return (
    <Screen
      variant="modal"
      background="fill"
      title={t("screenshot.title")}
      subtitle={t("screenshot.hint")}
      actions={[
        !isFullRegion(region) && {
          label: t("screenshot.reset"),
          onPress: () => setRegion(FULL_REGION)
        }
      ]}
      footer={
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t("files.saveToPhotos")}
            onPress={saveScreenshot}
          />
          <Button
            isCompact
            label={t("screenshot.sendToChat")}
            onPress={sendScreenshot}
          />
        </ButtonRow>
      }
    >
      <CropEditor image={image} region={region} onChange={setRegion} />
    </Screen>
  );
}
