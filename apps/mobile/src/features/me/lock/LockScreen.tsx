import { ApiError, checkPasswordInputSchema } from "@chancery/shared";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Keyboard } from "react-native";
import { PasswordField, useSchemaForm } from "../../../components/form";
import { Button, Divider } from "../../../components/ui";
import { useAndroidBack, useApiCall, useCurrentUser } from "../../../hooks";
import { PasswordErrorBanner, WelcomeLayout } from "../../accounts";
import { useSignOut } from "../use-sign-out";
import { useBiometricUnlock } from "./use-biometric-unlock";
import { getBiometryIcon, useBiometryType } from "./use-biometrics";

interface LockScreenProps {
  onUnlock: () => void;
}

export function LockScreen({ onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const biometryType = useBiometryType();
  const unlockWithBiometrics = useBiometricUnlock(onUnlock);
  const signOut = useSignOut();
  // The back button must not close the screens under the lock.
  useAndroidBack(true, () => Keyboard.dismiss());

  return (
    <WelcomeLayout
      title={t("profile.lock.locked")}
      description={name}
      footer={
        <Button
          variant="text"
          label={t("profile.signOut.action")}
          onPress={signOut}
        />
      }
    >
      {biometryType && (
        <>
          <Button
            icon={getBiometryIcon(biometryType)}
            label={t(`profile.lock.unlockWith.${biometryType}`)}
            onPress={unlockWithBiometrics}
          />
          <Divider />
        </>
      )}
      <PasswordUnlockForm isPrimary={!biometryType} onUnlock={onUnlock} />
    </WelcomeLayout>
  );
}

function PasswordUnlockForm({
  isPrimary,
  onUnlock
}: LockScreenProps & { isPrimary: boolean }): ReactNode {
  const { t } = useTranslation();
  const callApi = useApiCall();
  const [passwordError, setPasswordError] = useState<ApiError | null>(null);
  const form = useSchemaForm({
    schema: checkPasswordInputSchema,
    defaultValues: { currentPassword: "" },
    onSubmit: async body => {
      setPasswordError(null);
      try {
        await callApi("checkPassword", { body });
        // A response that arrives after the user has left must not leave the app unlocked.
        if (AppState.currentState !== "background") onUnlock();
      } catch (error) {
        if (!(error instanceof ApiError) || error.details.fields) throw error;
        setPasswordError(error);
      }
    }
  });

  return (
    <>
      {passwordError && <PasswordErrorBanner error={passwordError} />}
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t("accounts.password")}
        icon={LockKeyhole}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
      />
      <Button
        variant={isPrimary ? "primary" : "secondary"}
        label={t("profile.lock.unlockWithPassword")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
