import type { MemberHandover, UserSummary } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { PersonRow, useDirectoryPicker } from "../directory";
import { ChangeLabel } from "./ChangeLabel";

const DUTY_COUNT_KEYS = [
  "pendingStepCount",
  "chainStepCount",
  "deputyRoleCount"
] as const;

interface DutyHandoverProps {
  memberId: string;
  handover: MemberHandover;
  /** Undefined until the admin names someone. */
  successor: UserSummary | undefined;
  onSuccessorChange: (successor: UserSummary) => void;
}

/** The approval duties and units that a member gives up, and who takes them. Empty if there are none. */
export function DutyHandover({
  memberId,
  handover,
  successor,
  onSuccessorChange
}: DutyHandoverProps): ReactNode {
  const { approvals, headedUnits } = handover;
  const { t } = useTranslation();
  const withinUnitId = useCurrentUser().unitId;
  const openPicker = useDirectoryPicker();
  const countKeys = DUTY_COUNT_KEYS.filter(key => approvals[key] > 0);
  if (countKeys.length + headedUnits.length === 0) return null;

  async function pickSuccessor(): Promise<void> {
    const selection = await openPicker({
      title: t("admin.handover.chooseSuccessor"),
      minimumRole: "approver",
      withinUnitId,
      excludedIds: [memberId]
    });
    if (selection?.people[0]) onSuccessorChange(selection.people[0]);
  }

  const recipient = successor ?? approvals.defaultSuccessor;
  const passesTo =
    recipient && t("admin.handover.passesTo", { name: recipient.name });
  return (
    <>
      <RowGroup title={t("admin.handover.successor")}>
        {recipient ? (
          <PersonRow
            person={recipient}
            subtitle={t(
              successor
                ? "admin.handover.namedByYou"
                : "admin.handover.nextInLine"
            )}
            trailing={<ChangeLabel />}
            onPress={pickSuccessor}
          />
        ) : (
          <Row
            title={t("admin.handover.chooseSuccessor")}
            onPress={pickSuccessor}
          />
        )}
      </RowGroup>
      <RowGroup
        title={t("admin.handover.duties")}
        footnote={
          approvals.pendingStepCount > 0
            ? t("admin.handover.exceptions")
            : undefined
        }
      >
        {countKeys.map(key => (
          <Row
            key={key}
            title={t(`admin.handover.${key}`, { count: approvals[key] })}
            subtitle={passesTo}
          />
        ))}
        {headedUnits.map(({ id, name, isInScope }) => (
          <Row
            key={id}
            title={t("admin.handover.headOf", { name })}
            subtitle={
              successor && isInScope
                ? passesTo
                : t("admin.handover.leftWithoutHead")
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
