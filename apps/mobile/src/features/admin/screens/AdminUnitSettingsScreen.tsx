import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DetailRow,
  QueryView,
  Row,
  RowGroup,
  Screen
} from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { useUser } from "../../directory";
import { unitPages } from "../console-pages";
import { ConsolePageRows } from "../ConsolePageRows";
import {
  useAdministeredUnit,
  type AdministeredUnit
} from "../use-administered-unit";
import { useUnitActions } from "../use-unit-actions";

export function AdminUnitSettingsScreen({
  route
}: StackScreenProps<"AdminUnitSettings">): ReactNode {
  const { t } = useTranslation();
  const query = useAdministeredUnit(route.params.unitId);
  return (
    <Screen
      isScrollable
      title={t("admin.unit.settings")}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {unit => <UnitSettings unit={unit} />}
      </QueryView>
    </Screen>
  );
}

function UnitSettings({ unit }: { unit: AdministeredUnit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwnUnit = useCurrentUser().unitId === unit.id;
  const { renameUnit, moveUnit, changeHead, deleteUnit } = useUnitActions(unit);
  const head = useUser(unit.headId);
  const isOccupied = unit.memberCount > 0 || unit.children.length > 0;
  return (
    <>
      <RowGroup footnote={t("admin.unit.headHint")}>
        <DetailRow
          label={t("admin.unit.name")}
          value={unit.name}
          actionIcon={Pencil}
          onPress={renameUnit}
        />
        <DetailRow
          label={t("admin.unit.parent")}
          value={unit.parent?.name}
          {...(!isOwnUnit && { actionIcon: ChevronRight, onPress: moveUnit })}
        />
        <DetailRow
          label={t("admin.unit.head")}
          value={unit.headId ? (head?.name ?? "…") : t("admin.unit.noHead")}
          actionIcon={ChevronRight}
          onPress={changeHead}
        />
      </RowGroup>
      <RowGroup>
        {unit.children.length > 1 && (
          <Row
            title={t("admin.unit.reorder")}
            icon={ArrowUpDown}
            iconColor="sky"
            onPress={() =>
              navigation.navigate("AdminUnitOrder", { unitId: unit.id })
            }
          />
        )}
        <ConsolePageRows pages={unitPages} recordId={unit.id} />
      </RowGroup>
      {!isOwnUnit && (
        <RowGroup
          footnote={isOccupied ? t("admin.unit.deleteHint") : undefined}
        >
          <Row
            isDestructive
            title={t("admin.unit.delete")}
            icon={Trash}
            isDisabled={isOccupied}
            onPress={deleteUnit}
          />
        </RowGroup>
      )}
    </>
  );
}
