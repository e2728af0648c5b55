import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import { Tile, TileGrid } from "../workbench";
import { AppIcon } from "./AppIcon";

/** The Workbench section. It is hidden until the user is known to have an app. */
export function AppsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const apps = useApiQuery("listApps").data?.items ?? [];
  if (apps.length === 0) return null;
  return (
    <TileGrid title={t("apps.title")}>
      {apps.map(app => (
        <Tile
          key={app.id}
          label={app.name}
          onPress={() => navigation.navigate("ThirdPartyApp", { app })}
        >
          <AppIcon iconUrl={app.iconUrl} />
        </Tile>
      ))}
    </TileGrid>
  );
}
