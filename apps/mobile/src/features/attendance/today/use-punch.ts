import { createId } from "@chancery/client";
import {
  checkGeofence,
  punchReasonSchema,
  type AttendanceRule,
  type PunchType
} from "@chancery/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../../components/form";
import { useToast } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { usePlatform } from "../../../platform";
import { formatDistance, getCoordinates } from "../location/location-text";
import type { LocationState } from "../location/use-location-fix";

interface PunchAction {
  isPending: boolean;
  /** Takes a new fix, and asks for a reason if it is out of range. */
  recordPunch: (type: PunchType) => Promise<void>;
}

export function usePunch(
  rule: AttendanceRule,
  location: LocationState
): PunchAction {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const prompt = usePrompt();
  const [isPending, setIsPending] = useState(false);
  const createPunch = useApiMutation("createPunch", {
    onSuccess: ({ type, localTime }) => {
      haptics.playEffect("success");
      showToast(t(`attendance.punchTypes.${type}`, { time: localTime }));
    }
  });

  async function sendPunch(type: PunchType): Promise<void> {
    const fix = await location.refreshFix();
    const body = {
      id: createId(),
      type,
      isMocked: fix.isMocked,
      ...getCoordinates(fix)
    };
    const { inRange, distanceM } = checkGeofence(rule, body);
    if (inRange) {
      await createPunch.mutateAsync({ body });
      return;
    }
    await prompt({
      title: t("attendance.reasonPrompt.title"),
      message: t("attendance.reasonPrompt.message", {
        distance: formatDistance(t, distanceM),
        radius: formatDistance(t, rule.radiusM)
      }),
      label: t("attendance.reasonPrompt.label"),
      schema: punchReasonSchema.min(1),
      confirmLabel: t(`attendance.actions.${type}`),
      onSubmit: reason => createPunch.mutateAsync({ body: { ...body, reason } })
    });
  }

  function recordPunch(type: PunchType): Promise<void> {
    setIsPending(true);
    return sendPunch(type).finally(() => setIsPending(false));
  }

  return { isPending, recordPunch };
}
