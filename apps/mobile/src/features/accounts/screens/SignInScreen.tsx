import { ApiError, signInInputSchema } from "@chancery/shared";
import { useIsFocused } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PasswordField, useSchemaForm } from "../../../components/form";
import { Banner, Button } from "../../../components/ui";
import { useConnection } from "../../../hooks";
import { usePlatform } from "../../../platform";
import { radius, spacing } from "../../../styles";
import { LoginField } from "../AccountFields";
import { ChangeServerButton } from "../ChangeServerButton";
import type { SignedOutScreenProps } from "../navigation";
import { PasswordErrorBanner } from "../PasswordErrorBanner";
import { WelcomeLayout } from "../WelcomeLayout";

export function SignInScreen({
  navigation,
  route
}: SignedOutScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useConnection();
  const isFocused = useIsFocused();
  const [signInError, setSignInError] = useState<ApiError | null>(null);
  const form = useSchemaForm({
    schema: signInInputSchema,
    defaultValues: { login: "", password: "" },
    onSubmit: async ({ login, password }) => {
      setSignInError(null);
      try {
        await sessionManager.signIn({ login, password });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setSignInError(error);
      }
    }
  });
  const login = form.watch("login");

  return (
    <WelcomeLayout
      title={t("accounts.signIn")}
      isFocused={isFocused}
      footer={<SignInLinks navigation={navigation} login={login} />}
    >
      {signInError && <PasswordErrorBanner error={signInError} />}
      {!signInError && route.params.hasExpired && (
        <Banner message={t("accounts.sessionExpired")} />
      )}
      <LoginField
        control={form.control}
        name="login"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.password")}
        icon={LockKeyhole}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
      />
      <View style={styles.buttons}>
        <Button
          label={t("accounts.signIn")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
          style={styles.submitButton}
        />
        <Button
          variant="text"
          label={t("accounts.forgotPassword.link")}
          onPress={() => navigation.navigate("ForgotPassword", { login })}
        />
      </View>
    </WelcomeLayout>
  );
}

interface SignInLinksProps extends Pick<
  SignedOutScreenProps<"SignIn">,
  "navigation"
> {
  login: string;
}

function SignInLinks({ navigation, login }: SignInLinksProps): ReactNode {
  const { t } = useTranslation();
  const { presetServerUrl } = usePlatform();
  return (
    <>
      <View style={styles.links}>
        <Button
          variant="text"
          label={t("accounts.activation.title")}
          onPress={() =>
            navigation.navigate("SetPassword", {
              login,
              purpose: "activation"
            })
          }
        />
        <Button
          variant="text"
          label={t("accounts.confirmEmail.title")}
          onPress={() => navigation.navigate("ConfirmEmail", { login })}
        />
      </View>
      {!presetServerUrl && <ChangeServerButton />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm
  },
  submitButton: { borderRadius: radius.full },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm
  }
});
