import Scissors from "lucide-react-native/icons/scissors";
import { useMemo, useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import {
  GlobalHeaderActionContext,
  type IconComponent,
  type LabeledAction
} from "../../components/ui";
import { useAppNavigation } from "../../navigation";
import { usePlatform } from "../../platform";

/** Captures the current screen and opens it for cropping. */
export function useScreenshotAction(): LabeledAction & { icon: IconComponent } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { screenCapture, haptics } = usePlatform();
  const isCapturingRef = useRef(false);

  return useMemo(() => {
    async function takeScreenshot(): Promise<void> {
      if (isCapturingRef.current) return;
      isCapturingRef.current = true;
      try {
        haptics.playEffect("selection");
        const image = await screenCapture.captureScreen();
        Keyboard.dismiss();
        navigation.navigate("Screenshot", { image });
      } finally {
        isCapturingRef.current = false;
      }
    }
    return {
      label: t("screenshot.title"),
      icon: Scissors,
      onPress: takeScreenshot
    };
  }, [t, navigation, screenCapture, haptics]);
}

/** Adds the screenshot action to every screen's header. */
export function ScreenshotActionProvider({
  children
}: PropsWithChildren): ReactNode {
  const action = useScreenshotAction();
  return (
    <GlobalHeaderActionContext value={action}>
      {children}
    </GlobalHeaderActionContext>
  );
}
