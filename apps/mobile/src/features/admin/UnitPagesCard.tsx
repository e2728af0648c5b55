import Network from "lucide-react-native/icons/network";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useDirectoryPicker, useUnit } from "../directory";
import { ChangeLabel } from "./ChangeLabel";
import { unitPages } from "./console-pages";
import { ConsolePageRows } from "./ConsolePageRows";

/** The per-unit pages, for the admin's own unit or one that they pick. */
export function UnitPagesCard(): ReactNode {
  const { t } = useTranslation();
  const { unitId, unitName } = useCurrentUser();
  const openPicker = useDirectoryPicker();
  const [pickedId, setPickedId] = useState<string>();
  const unit = useUnit(pickedId ?? unitId) ?? {
    id: unitId,
    name: unitName
  };

  async function pickUnit(): Promise<void> {
    const selection = await openPicker({
      title: t("admin.chooseUnit"),
      kind: "units",
      withinUnitId: unitId
    });
    if (selection) setPickedId(selection.units[0]?.id);
  }

  return (
    <RowGroup title={t("admin.unitPages")}>
      <Row
        title={unit.name}
        icon={Network}
        iconColor="blue"
        trailing={<ChangeLabel />}
        onPress={pickUnit}
      />
      <ConsolePageRows pages={unitPages} recordId={unit.id} />
    </RowGroup>
  );
}
