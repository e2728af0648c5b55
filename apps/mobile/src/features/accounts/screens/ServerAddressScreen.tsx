import { isServerReady } from "@chancery/client";
import { createFieldError } from "@chancery/shared";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField, useSchemaForm } from "../../../components/form";
import { Button } from "../../../components/ui";
import { usePreference } from "../../../hooks";
import { usePlatform } from "../../../platform";
import { serverAddressSchema } from "../server-address";
import { WelcomeLayout } from "../WelcomeLayout";

export function ServerAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const { httpAdapter } = usePlatform();
  const [, setServerUrl] = usePreference("serverUrl");
  const form = useSchemaForm({
    schema: serverAddressSchema,
    defaultValues: { serverUrl: "" },
    onSubmit: async ({ serverUrl }) => {
      if (!(await isServerReady({ serverUrl, httpAdapter }))) {
        throw createFieldError("serverUrl", "server_not_found");
      }
      setServerUrl(serverUrl);
    }
  });

  return (
    <WelcomeLayout
      title={t("accounts.server.title")}
      description={t("accounts.server.description")}
    >
      <TextField
        control={form.control}
        name="serverUrl"
        label={t("accounts.server.address")}
        placeholder="chancery.example.gov"
        icon={Server}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
      />
      <Button
        label={t("accounts.server.connect")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </WelcomeLayout>
  );
}
