import type { RequestStatus } from "@chancery/shared";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pencil from "lucide-react-native/icons/pencil";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill, type IconComponent } from "../../components/ui";
import type { Tone } from "../../styles";

const STATUS_STYLES: Record<
  RequestStatus,
  { tone: Tone; icon: IconComponent }
> = {
  draft: { tone: "neutral", icon: Pencil },
  pending: { tone: "warning", icon: Hourglass },
  approved: { tone: "success", icon: Check },
  rejected: { tone: "danger", icon: X },
  withdrawn: { tone: "neutral", icon: Undo2 }
};

export function RequestStatusPill({
  status
}: {
  status: RequestStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`approvals.statuses.${status}`)}
      {...STATUS_STYLES[status]}
    />
  );
}
