import { useTranslation } from "react-i18next";
import { usePlatform } from "../../platform";
import { useToast } from "./toast-context";

/** Returns a function that copies `text` to the clipboard and confirms it in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { showToast } = useToast();
  return text => {
    clipboard.copyText(text);
    showToast(t("common.copied"));
  };
}
