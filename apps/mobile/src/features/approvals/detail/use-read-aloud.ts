import type { ApprovalRequest, Language } from "@chancery/shared";
import { useCallback, useRef, useState } from "react";
import { useOnBlurOrLock } from "../../../hooks";
import { useLanguage } from "../../../i18n";
import { usePlatform } from "../../../platform";
import { REQUEST_TYPE_VIEWS } from "../types";
import { useLocalizer, type Localizer } from "../types/request-type-view";

const HAN_CHARACTER = /[\u3400-\u9FFF]/;

function buildSpeechText(
  { type, applicant, formData, steps }: ApprovalRequest,
  localizer: Localizer
): string {
  const { t } = localizer;
  const view = REQUEST_TYPE_VIEWS[type];
  const details = view
    .listDetails(formData, localizer)
    .filter(({ value }) => value);
  const opinions = steps.flatMap(({ decision, deputy, approver, comment }) =>
    decision === "pending"
      ? []
      : [
          t(`approvals.speech.${decision}`, {
            name: (deputy ?? approver).name
          }),
          comment
        ]
  );
  return [
    t("approvals.speech.introduction", {
      type: t(`approvals.types.${type}`),
      name: applicant.name
    }),
    view.summarizeForm(formData, localizer).headline,
    ...details.map(({ label, value }) => `${label}: ${value}`),
    ...opinions
  ]
    .filter(Boolean)
    .join(t("approvals.speech.sentenceSeparator"))
    .replace(/ · /g, ", ");
}

/** An English voice skips Chinese text, whereas a Chinese voice also reads English. */
function getVoiceLanguage(text: string, language: Language): string {
  return language === "zh-CN" || HAN_CHARACTER.test(text) ? "zh-CN" : "en-US";
}

interface ReadAloud {
  isReading: boolean;
  toggleReading: () => Promise<void>;
}

export function useReadAloud(request: ApprovalRequest): ReadAloud {
  const { speech } = usePlatform();
  const localizer = useLocalizer();
  const language = useLanguage();
  const [isReading, setIsReading] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useOnBlurOrLock(useCallback(() => controllerRef.current?.abort(), []));

  async function toggleReading(): Promise<void> {
    if (isReading) return controllerRef.current?.abort();
    const text = buildSpeechText(request, localizer);
    controllerRef.current = new AbortController();
    setIsReading(true);
    try {
      await speech.speakText(text, {
        language: getVoiceLanguage(text, language),
        signal: controllerRef.current.signal
      });
    } finally {
      setIsReading(false);
    }
  }

  return { isReading, toggleReading };
}
