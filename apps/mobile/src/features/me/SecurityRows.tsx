import Eye from "lucide-react-native/icons/eye";
import KeyRound from "lucide-react-native/icons/key-round";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, SwitchRow } from "../../components/ui";
import { useUserSetting } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import {
  getBiometryIcon,
  useBiometryType,
  useEnableLock
} from "./lock/use-biometrics";

export function SecurityRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup title={t("profile.security")}>
      <LockRow />
      <Row
        title={t("profile.password.title")}
        icon={KeyRound}
        iconColor="amber"
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <Row
        title={t("profile.devices.title")}
        icon={Smartphone}
        iconColor="blue"
        onPress={() => navigation.navigate("Devices")}
      />
      <Row
        title={t("audit.recordViews.title")}
        icon={Eye}
        iconColor="violet"
        onPress={() => navigation.navigate("RecordViews")}
      />
    </RowGroup>
  );
}

function LockRow(): ReactNode {
  const { t } = useTranslation();
  const biometryType = useBiometryType();
  const [isLockEnabled, setIsLockEnabled] = useUserSetting("isLockEnabled");
  const enableLock = useEnableLock();
  // An enabled lock keeps its switch after the phone's biometrics are removed.
  if (!biometryType && !isLockEnabled) return null;
  return (
    <SwitchRow
      title={t("profile.lock.title")}
      icon={getBiometryIcon(biometryType)}
      isOn={isLockEnabled}
      onChange={isOn => (isOn ? enableLock() : setIsLockEnabled(false))}
    />
  );
}
