import {
  createUnitInputSchema,
  memberStateSchema,
  type Member,
  type MemberState
} from "@chancery/shared";
import Network from "lucide-react-native/icons/network";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Settings from "lucide-react-native/icons/settings";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../../components/form";
import {
  Chip,
  ChipGroup,
  IconTile,
  PagedList,
  Row,
  Screen,
  SearchField,
  StatusPill,
  useActionSheet
} from "../../../components/ui";
import { useApiPages, useDebouncedValue } from "../../../hooks";
import { joinParts } from "../../../i18n";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { sizes } from "../../../styles";
import { PersonRow, UnitRow, useUser } from "../../directory";
import { MemberStatePill } from "../MemberStatePill";
import {
  useAdministeredUnit,
  type AdministeredUnit
} from "../use-administered-unit";
import { useOrganizationMutation } from "../use-organization-mutation";

/** A unit's child units and members. A search or a state filter also covers the units below it. */
export function AdminUnitScreen({
  navigation,
  route
}: StackScreenProps<"AdminUnit">): ReactNode {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const unit = useAdministeredUnit(unitId).data;
  const showAddMenu = useAddMenu(unitId);
  const [state, setState] = useState(route.params.state);
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const isFiltered = Boolean(q || state);
  const query = useApiPages(
    "listMembers",
    { query: isFiltered ? { withinUnitId: unitId, q, state } : { unitId } },
    { keepsPreviousData: q !== "" }
  );
  const childUnits = isFiltered ? [] : (unit?.children ?? []);

  function clearFilters(): void {
    setSearchText("");
    setState(undefined);
  }

  return (
    <Screen
      title={unit?.name ?? t("admin.unitsAndMembers")}
      subtitle={unit?.parent?.name}
      actions={[
        unit && { icon: Plus, label: t("common.add"), onPress: showAddMenu }
      ]}
      toolbar={
        <>
          <SearchField
            label={t("directory.searchPeople")}
            value={searchText}
            onChangeText={setSearchText}
          />
          <StateFilter state={state} onChange={setState} />
        </>
      }
    >
      <PagedList
        key={state}
        query={query}
        items={[...childUnits, ...(query.data?.items ?? [])]}
        getItemType={item => ("workId" in item ? "member" : "unit")}
        header={unit && !isFiltered && <SettingsRow unit={unit} />}
        renderItem={item =>
          "workId" in item ? (
            <MemberRow member={item} showsUnit={isFiltered} />
          ) : (
            <UnitRow
              unit={item}
              onPress={() => navigation.push("AdminUnit", { unitId: item.id })}
            />
          )
        }
        empty={
          isFiltered
            ? {
                icon: SearchX,
                message: t("admin.noMatchingMembers"),
                action: {
                  label: t("admin.clearFilters"),
                  onPress: clearFilters
                }
              }
            : {
                icon: Users,
                message: t("admin.emptyUnit"),
                action: {
                  label: t("admin.addMember"),
                  onPress: () =>
                    navigation.navigate("AdminAddMember", { unitId })
                }
              }
        }
      />
    </Screen>
  );
}

interface StateFilterProps {
  state: MemberState | undefined;
  onChange: (state: MemberState | undefined) => void;
}

function StateFilter({ state, onChange }: StateFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup isScrollable>
      {memberStateSchema.options.map(option => (
        <Chip
          key={option}
          label={t(`admin.states.${option}`)}
          isSelected={option === state}
          onPress={() => onChange(option === state ? undefined : option)}
        />
      ))}
    </ChipGroup>
  );
}

function useAddMenu(unitId: string): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showActionSheet = useActionSheet();
  const prompt = usePrompt();
  const createUnit = useOrganizationMutation("createUnit");

  function promptForUnit(): Promise<unknown> {
    return prompt({
      title: t("admin.addUnit"),
      label: t("admin.unit.name"),
      schema: createUnitInputSchema.shape.name,
      confirmLabel: t("common.save"),
      onSubmit: name =>
        createUnit.mutateAsync({ body: { name, parentId: unitId } })
    });
  }

  return () =>
    showActionSheet({
      actions: [
        {
          label: t("admin.addMember"),
          icon: UserPlus,
          onPress: () => navigation.navigate("AdminAddMember", { unitId })
        },
        { label: t("admin.addUnit"), icon: Network, onPress: promptForUnit }
      ]
    });
}

function SettingsRow({ unit }: { unit: AdministeredUnit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const head = useUser(unit.headId);
  return (
    <Row
      title={t("admin.unit.settings")}
      subtitle={
        unit.headId
          ? t("admin.unit.headedBy", { name: head?.name ?? "…" })
          : t("admin.unit.noHead")
      }
      leading={<IconTile icon={Settings} color="violet" size={sizes.rowIcon} />}
      onPress={() =>
        navigation.navigate("AdminUnitSettings", { unitId: unit.id })
      }
    />
  );
}

function MemberRow({
  member,
  showsUnit
}: {
  member: Member;
  showsUnit: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <PersonRow
      person={member}
      subtitle={joinParts(
        member.workId,
        showsUnit ? member.unitName : member.title
      )}
      trailing={<MemberTag member={member} />}
      onPress={() => navigation.navigate("AdminMember", { userId: member.id })}
    />
  );
}

/** Nothing for active staff, who are the usual case. */
function MemberTag({ member: { state, role } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  if (state !== "active") return <MemberStatePill state={state} />;
  return role !== "staff" && <StatusPill label={t(`admin.roles.${role}`)} />;
}
