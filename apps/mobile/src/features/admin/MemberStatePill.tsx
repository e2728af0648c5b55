import type { MemberState } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "../../components/ui";

const TONES = {
  active: "success",
  invited: "info",
  locked: "danger",
  disabled: "neutral"
} as const;

export function MemberStatePill({ state }: { state: MemberState }): ReactNode {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[state]} label={t(`admin.states.${state}`)} />;
}
