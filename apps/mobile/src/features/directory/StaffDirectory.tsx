import type { User } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "../../components/ui";
import { useAppNavigation } from "../../navigation";
import { DirectoryBrowser } from "./browser/DirectoryBrowser";
import { PersonRow, UnitRow } from "./DirectoryRows";
import { useUnitTree } from "./unit-tree";

/** The browser whose rows open a person's page. */
export function StaffDirectory({
  initialUnitId
}: {
  initialUnitId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useUnitTree().data;

  function renderStatus({ id, status, unitId }: User): ReactNode {
    if (status === "disabled") {
      return <StatusPill label={t("directory.statuses.disabled")} />;
    }
    return (
      tree?.findUnit(unitId)?.headId === id && (
        <StatusPill tone="success" label={t("directory.head")} />
      )
    );
  }

  return (
    <DirectoryBrowser
      initialUnitId={initialUnitId}
      renderUnit={({ onOpen, ...entry }) => (
        <UnitRow {...entry} onPress={onOpen} />
      )}
      renderPerson={(user, subtitle) => (
        <PersonRow
          person={user}
          subtitle={subtitle}
          trailing={renderStatus(user)}
          onPress={() => navigation.navigate("Person", { userId: user.id })}
        />
      )}
    />
  );
}
