import type { TimeSpan } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ui";
import { useEventText } from "../event-text";

export function useSavedToast(): (span: TimeSpan) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { describeSpan } = useEventText();
  return span =>
    showToast(t("calendar.saved", { time: describeSpan(span) }), {
      tone: "success"
    });
}
