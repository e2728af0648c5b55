import type { DirectoryUnit, User } from "@chancery/shared";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  FullScreenPanel,
  IconButton,
  SectionHeader,
  SelectionMark,
  type RowProps
} from "../../../components/ui";
import { spacing } from "../../../styles";
import type { UnitEntry } from "../browser/browser-options";
import { DirectoryBrowser } from "../browser/DirectoryBrowser";
import { PersonRow, UnitRow } from "../DirectoryRows";
import { useUnitTree } from "../unit-tree";
import type {
  DirectoryPickerOptions,
  DirectorySelection
} from "./picker-options";
import { SelectionFooter } from "./SelectionFooter";
import {
  groupByKind,
  useSelection,
  type SelectableItem,
  type Selection
} from "./use-selection";

interface DirectoryPickerProps {
  options: DirectoryPickerOptions;
  onConfirm: (selection: DirectorySelection) => void;
}

/** Returns a function that gives a row the props with which a press selects its item. */
function useChoiceProps(
  {
    options: { isMultiple, excludedIds = [] },
    onConfirm
  }: DirectoryPickerProps,
  selection: Selection
): (item: SelectableItem) => Partial<RowProps> {
  const tree = useUnitTree().data;

  function isExcluded(item: SelectableItem): boolean {
    if ("status" in item) {
      return item.status === "disabled" || excludedIds.includes(item.id);
    }
    return (
      tree?.getPath(item.id).some(({ id }) => excludedIds.includes(id)) ?? false
    );
  }

  return item => {
    const isChecked = selection.isSelected(item.id);
    const isDisabled = isExcluded(item) && !isChecked;
    if (!isMultiple) {
      return {
        isDisabled,
        hasChevron: false,
        onPress: () => onConfirm(groupByKind([item]))
      };
    }
    return {
      isDisabled,
      hasChevron: false,
      role: "checkbox",
      "aria-checked": isChecked,
      leading: <SelectionMark shape="checkbox" isChecked={isChecked} />,
      onPress: () => selection.toggleItem(item)
    };
  };
}

export function DirectoryPicker({
  options,
  onConfirm
}: DirectoryPickerProps): ReactNode {
  const {
    title,
    kind = "people",
    isMultiple,
    withinUnitId,
    minimumRole
  } = options;
  const { t } = useTranslation();
  const tree = useUnitTree().data;
  const selection = useSelection(options);
  const getChoiceProps = useChoiceProps({ options, onConfirm }, selection);

  function renderPerson(user: User, subtitle: string): ReactElement {
    return (
      <PersonRow person={user} subtitle={subtitle} {...getChoiceProps(user)} />
    );
  }

  function renderUnit({ onOpen, ...entry }: UnitEntry): ReactElement {
    if (kind === "people") return <UnitRow {...entry} onPress={onOpen} />;
    return (
      <UnitRow
        {...entry}
        {...getChoiceProps(entry.unit)}
        accessory={
          onOpen && (
            <IconButton
              variant="outlined"
              icon={ChevronRight}
              color="accent"
              label={t("directory.picker.openUnit", { name: entry.unit.name })}
              onPress={onOpen}
            />
          )
        }
      />
    );
  }

  function renderUnitHeader(unit: DirectoryUnit): ReactNode {
    if (kind !== "people") {
      return (
        <>
          <UnitRow unit={unit} {...getChoiceProps(unit)} />
          {(kind === "both" || Boolean(tree?.listChildren(unit.id).length)) && (
            <SectionHeader title={t("directory.picker.insideUnit")} />
          )}
        </>
      );
    }
    if (!isMultiple || unit.memberCount === 0) return null;
    return (
      <Button
        variant="text"
        icon={ListChecks}
        label={t("directory.picker.selectAll")}
        onPress={() => selection.addUnitMembers(unit.id)}
        style={styles.selectAll}
      />
    );
  }

  return (
    <FullScreenPanel
      title={title}
      subtitle={
        minimumRole === "approver"
          ? t("directory.picker.approversOnly")
          : undefined
      }
      footer={
        isMultiple && (
          <SelectionFooter
            options={options}
            selection={selection}
            onConfirm={() => onConfirm(groupByKind(selection.items))}
          />
        )
      }
    >
      <DirectoryBrowser
        withinUnitId={withinUnitId}
        minimumRole={minimumRole}
        renderUnit={renderUnit}
        renderUnitHeader={renderUnitHeader}
        renderPerson={kind === "units" ? undefined : renderPerson}
      />
    </FullScreenPanel>
  );
}

const styles = StyleSheet.create({
  selectAll: { alignSelf: "flex-start", marginLeft: spacing.sm }
});
