import type { DirectoryUnit } from "@chancery/shared";
import Star from "lucide-react-native/icons/star";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, SectionHeader } from "../../../components/ui";
import { useApiPages, useCurrentUser } from "../../../hooks";
import { sizes } from "../../../styles";
import type { BrowserListProps } from "./browser-options";
import { EntryList } from "./EntryList";

export function UnitContents({
  unit,
  ...listProps
}: BrowserListProps & { unit: DirectoryUnit }): ReactNode {
  const { options, tree, rootUnit, onNavigate } = listProps;
  const { t } = useTranslation();
  const peopleQuery = useApiPages(
    "listUsers",
    options.renderPerson
      ? { query: { unitId: unit.id, minimumRole: options.minimumRole } }
      : null
  );
  const isRoot = unit.id === rootUnit.id;
  const openParent = (): void =>
    onNavigate({ type: "unit", unitId: unit.parentId ?? rootUnit.id });

  return (
    <EntryList
      {...listProps}
      units={tree.listChildren(unit.id)}
      describeUnit={({ memberCount }) =>
        t("directory.peopleCount", { count: memberCount })
      }
      describePerson={user => user.title}
      peopleQuery={peopleQuery}
      header={
        <>
          {isRoot && options.renderPerson && <Shortcuts {...listProps} />}
          {options.renderUnitHeader?.(unit)}
        </>
      }
      empty={
        options.renderPerson
          ? {
              icon: Users,
              message: t("directory.emptyUnit"),
              action: isRoot
                ? undefined
                : { label: t("directory.openParentUnit"), onPress: openParent }
            }
          : null
      }
    />
  );
}

function Shortcuts({
  tree,
  rootUnit,
  onNavigate
}: BrowserListProps): ReactNode {
  const { t } = useTranslation();
  const { unitId, unitName } = useCurrentUser();
  return (
    <>
      {unitId !== rootUnit.id && tree.isWithin(unitId, rootUnit.id) && (
        <Row
          title={t("directory.myUnit")}
          subtitle={unitName}
          leading={<IconTile icon={Users} color="green" size={sizes.rowIcon} />}
          onPress={() => onNavigate({ type: "unit", unitId })}
        />
      )}
      <Row
        title={t("directory.myContacts")}
        subtitle={t("directory.myContactsHint")}
        leading={<IconTile icon={Star} color="amber" size={sizes.rowIcon} />}
        onPress={() => onNavigate({ type: "contacts" })}
      />
      <SectionHeader title={rootUnit.name} />
    </>
  );
}
