import Search from "lucide-react-native/icons/search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, RowGroup, Screen } from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { AppsSection } from "../../apps";
import { Tile, TILE_ICON_SIZE, TileGrid } from "../TileGrid";
import {
  WORKBENCH_SECTIONS,
  workbenchTiles,
  type WorkbenchTile
} from "../tiles";
import { TodayCard } from "../TodayCard";

export function WorkbenchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();

  return (
    <Screen
      isScrollable
      variant="tab"
      title={t("common.tabs.Workbench")}
      actions={[
        {
          icon: Search,
          label: t("common.search"),
          onPress: () => navigation.navigate("Search")
        }
      ]}
    >
      <TodayCard />
      {role === "admin" && (
        <RowGroup>
          <Row
            title={t("admin.title")}
            icon={ShieldCheck}
            iconColor="violet"
            onPress={() => navigation.navigate("AdminConsole")}
          />
        </RowGroup>
      )}
      {WORKBENCH_SECTIONS.map(name => (
        <TileGrid key={name} title={t(`workbench.sections.${name}`)}>
          {workbenchTiles
            .filter(tile => tile.section === name)
            .map(tile => (
              <BuiltInTile key={tile.labelKey} tile={tile} />
            ))}
        </TileGrid>
      ))}
      <AppsSection />
    </Screen>
  );
}

function BuiltInTile({ tile }: { tile: WorkbenchTile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badgeCount = tile.useBadgeCount?.();
  return (
    <Tile
      label={t(tile.labelKey)}
      canLabelOverhang
      badgeCount={badgeCount}
      onPress={() => tile.onPress(navigation)}
    >
      <IconTile icon={tile.icon} color={tile.color} size={TILE_ICON_SIZE} />
    </Tile>
  );
}
