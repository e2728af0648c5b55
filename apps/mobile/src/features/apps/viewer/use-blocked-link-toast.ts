import { parseWebOrigin } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ui";
import { usePlatform } from "../../../platform";

/** Returns a function that explains a refused navigation, and offers the browser for a web page. */
export function useBlockedLinkToast(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { links } = usePlatform();
  return url => {
    const origin = parseWebOrigin(url);
    if (!origin) {
      showToast(t("apps.viewer.linkUnsupported"), { tone: "info" });
      return;
    }
    showToast(t("apps.viewer.linkBlocked", { origin }), {
      tone: "info",
      action: {
        label: t("apps.viewer.openInBrowser"),
        onPress: () => links.openWebPage(url)
      }
    });
  };
}
