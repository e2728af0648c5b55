import {
  findDriveRole,
  UNIT_PATH_SEPARATOR,
  type DriveSpace
} from "@chancery/shared";
import Network from "lucide-react-native/icons/network";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, PagedList, Row } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { sizes } from "../../../styles";

interface SpaceListProps {
  onOpen: (space: DriveSpace) => void;
}

export function SpaceList({ onOpen }: SpaceListProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("listDriveSpaces");
  const spaces = query.data?.items.filter(
    space => space.spaceType === "department"
  );

  function renderSpace(space: DriveSpace): ReactElement {
    const role = findDriveRole(space.permissions);
    const parentName = space.unitPath?.split(UNIT_PATH_SEPARATOR).at(-2);
    return (
      <Row
        title={space.name}
        subtitle={parentName ?? t("drive.wholeOrganization")}
        value={role && t(`drive.roles.${role}.name`)}
        leading={<IconTile icon={Network} color="blue" size={sizes.rowIcon} />}
        onPress={() => onOpen(space)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={spaces ?? []}
      renderItem={renderSpace}
      empty={{
        icon: Network,
        message: t("drive.empty.spaces"),
        action: {
          label: t("common.checkAgain"),
          onPress: () => query.refetch()
        }
      }}
    />
  );
}
