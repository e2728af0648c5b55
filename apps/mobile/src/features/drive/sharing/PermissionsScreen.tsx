import type { DriveItem } from "@chancery/shared";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  QueryFallback,
  Screen,
  type QueryState
} from "../../../components/ui";
import { PermissionList } from "./PermissionList";
import { useGrantEditor } from "./use-grant-editor";

function AddGranteesButton({ item }: { item: DriveItem }): ReactNode {
  const { t } = useTranslation();
  const { addGrantees } = useGrantEditor(item);
  return (
    <Button
      icon={UserPlus}
      label={t("drive.sharing.add")}
      onPress={() => void addGrantees()}
    />
  );
}

interface PermissionsScreenProps {
  title: string;
  query: QueryState<DriveItem>;
}

export function PermissionsScreen({
  title,
  query
}: PermissionsScreenProps): ReactNode {
  const item = query.data;
  return (
    <Screen
      isScrollable
      title={title}
      subtitle={item?.name}
      footer={item?.permissions.share && <AddGranteesButton item={item} />}
    >
      {item ? <PermissionList item={item} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
