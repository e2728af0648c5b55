import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow, Card, Text, useToast } from "../../components/ui";
import { useApiMutation } from "../../hooks";

interface EmailChangeCardProps {
  currentEmail: string;
  pendingEmail: string;
}

export function EmailChangeCard({
  currentEmail,
  pendingEmail
}: EmailChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const decision = useApiMutation("decideEmailChange");

  async function sendDecision(accepted: boolean): Promise<void> {
    await decision.mutateAsync({ body: { email: pendingEmail, accepted } });
    showToast(
      t(
        accepted
          ? "accounts.confirmEmail.confirmed"
          : "profile.emailChange.declined"
      )
    );
  }

  return (
    <Card>
      <Text role="heading" variant="pageTitle">
        {t("profile.emailChange.title")}
      </Text>
      <Text variant="rowTitle" color="accent">
        {pendingEmail}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("profile.emailChange.explanation", { email: currentEmail })}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t("profile.emailChange.decline")}
          isDisabled={decision.isPending}
          onPress={() => sendDecision(false)}
        />
        <Button
          isCompact
          label={t("profile.emailChange.accept")}
          isDisabled={decision.isPending}
          onPress={() => sendDecision(true)}
        />
      </ButtonRow>
    </Card>
  );
}
