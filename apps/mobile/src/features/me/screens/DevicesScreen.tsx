import type { DeviceSession } from "@chancery/shared";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Text,
  useConfirm
} from "../../../components/ui";
import { useApiMutation, useApiQuery } from "../../../hooks";
import { useFormatters } from "../../../i18n";

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("listSessions");
  return (
    <Screen
      isScrollable
      title={t("profile.devices.title")}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ items }) => <DeviceGroups devices={items} />}
      </QueryView>
    </Screen>
  );
}

function DeviceGroups({ devices }: { devices: DeviceSession[] }): ReactNode {
  const { t } = useTranslation();
  const currentDevice = devices.find(device => device.isCurrent);
  const otherDevices = devices.filter(device => !device.isCurrent);
  return (
    <>
      {currentDevice && (
        <RowGroup title={t("profile.devices.current")}>
          <DeviceRow device={currentDevice} />
        </RowGroup>
      )}
      {otherDevices.length > 0 ? (
        <RowGroup
          title={t("profile.devices.others")}
          footnote={t("profile.devices.hint")}
        >
          {otherDevices.map(device => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </RowGroup>
      ) : (
        <Card title={t("profile.devices.others")}>
          <Text color="textSecondary">{t("profile.devices.noOthers")}</Text>
        </Card>
      )}
    </>
  );
}

function DeviceRow({ device }: { device: DeviceSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const revokeSession = useApiMutation("revokeSession");
  const name = device.deviceName || t("profile.devices.unnamed");
  const signedInText = t("profile.devices.signedInAt", {
    time: formatDateTime(device.createdAt)
  });
  const activeText = t("profile.devices.activeAt", {
    time: formatDateTime(device.refreshedAt)
  });

  async function signOutDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("profile.devices.signOutTitle", { name }),
      message: t("profile.devices.signOutMessage"),
      confirmLabel: t("profile.signOut.action"),
      isDestructive: true
    });
    if (isConfirmed) {
      await revokeSession.mutateAsync({ params: { id: device.id } });
    }
  }

  if (device.isCurrent) {
    return <Row title={name} subtitle={signedInText} icon={Smartphone} />;
  }
  return (
    <Row
      title={name}
      subtitle={`${signedInText}\n${activeText}`}
      icon={Smartphone}
      iconColor="blue"
      accessory={
        <IconButton
          icon={LogOut}
          color="danger"
          label={t("profile.devices.signOut", { name })}
          isDisabled={revokeSession.isPending}
          onPress={signOutDevice}
        />
      }
    />
  );
}
