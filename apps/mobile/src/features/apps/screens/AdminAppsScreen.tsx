import { parseWebOrigin } from "@chancery/shared";
import Blocks from "lucide-react-native/icons/blocks";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Row, Screen, StatusPill } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { sizes } from "../../../styles";
import { AppIcon } from "../AppIcon";

export function AdminAppsScreen({
  navigation
}: StackScreenProps<"AdminApps">): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("listManagedApps");
  const registerAction = {
    label: t("apps.register"),
    onPress: () => navigation.navigate("AdminRegisterApp")
  };
  return (
    <Screen
      title={t("apps.title")}
      actions={[{ icon: Plus, ...registerAction }]}
    >
      <PagedList
        query={query}
        renderItem={app => (
          <Row
            title={app.name}
            subtitle={parseWebOrigin(app.entryUrl)}
            leading={<AppIcon iconUrl={app.iconUrl} size={sizes.rowIcon} />}
            trailing={!app.enabled && <StatusPill label={t("apps.disabled")} />}
            onPress={() => navigation.navigate("AdminEditApp", { app })}
          />
        )}
        empty={{
          icon: Blocks,
          message: t("apps.empty"),
          action: registerAction
        }}
      />
    </Screen>
  );
}
