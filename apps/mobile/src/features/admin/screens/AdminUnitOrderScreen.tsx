import { unitOrderInputSchema } from "@chancery/shared";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { IconButton, Row, RowGroup } from "../../../components/ui";
import type { StackScreenProps } from "../../../navigation";
import { useAdministeredUnit } from "../use-administered-unit";
import { useOrganizationMutation } from "../use-organization-mutation";

/** Opens only from a unit's settings, so the unit tree is already loaded. */
export function AdminUnitOrderScreen({
  navigation,
  route
}: StackScreenProps<"AdminUnitOrder">): ReactNode {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const { name, children = [] } = useAdministeredUnit(unitId).data ?? {};
  const reorderUnits = useOrganizationMutation("reorderUnits");
  const form = useSchemaForm({
    schema: unitOrderInputSchema,
    defaultValues: { unitIds: children.map(child => child.id) },
    onSubmit: async body => {
      await reorderUnits.mutateAsync({ params: { id: unitId }, body });
      navigation.goBack();
    }
  });
  const units = form
    .watch("unitIds")
    .flatMap(id => children.filter(child => child.id === id));

  function moveUnit(id: string, index: number): void {
    const unitIds = units
      .map(unit => unit.id)
      .filter(otherId => otherId !== id);
    unitIds.splice(index, 0, id);
    form.setValue("unitIds", unitIds, { shouldDirty: true });
  }

  return (
    <FormScreen
      form={form}
      title={t("admin.unit.reorder")}
      subtitle={name}
      submitLabel={t("common.save")}
    >
      <RowGroup footnote={t("admin.unit.reorderHint")}>
        {units.map((unit, index) => (
          <Row
            key={unit.id}
            title={unit.name}
            accessory={
              <View style={styles.buttons}>
                <IconButton
                  icon={ArrowUp}
                  color="accent"
                  label={t("admin.unit.moveUp", { name: unit.name })}
                  isDisabled={index === 0}
                  onPress={() => moveUnit(unit.id, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  color="accent"
                  label={t("admin.unit.moveDown", { name: unit.name })}
                  isDisabled={index === units.length - 1}
                  onPress={() => moveUnit(unit.id, index + 1)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
