import type { Member } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, useToast } from "../../components/ui";
import { useApiMutation } from "../../hooks";
import { useFormatters } from "../../i18n";

/** What keeps a member from signing in or awaits them, with the admin's remedy. */
export function MemberBanners({ member }: { member: Member }): ReactNode {
  const { id, email, pendingEmail, lockedUntil, state } = member;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { showToast } = useToast();
  const unlock = useApiMutation("unlockMember");
  const reinvite = useApiMutation("reinviteMember", {
    onSuccess: () => showToast(t("admin.member.invitationSent", { email }))
  });
  return (
    <>
      {state === "locked" && lockedUntil && (
        <Banner
          tone="danger"
          message={t("admin.member.lockedUntil", {
            time: formatTime(lockedUntil)
          })}
          action={{
            label: t("admin.member.unlock"),
            onPress: () => unlock.mutateAsync({ params: { id } })
          }}
        />
      )}
      {state === "invited" && (
        <Banner
          message={t("admin.member.notActivated")}
          action={{
            label: t("admin.member.reinvite"),
            onPress: () => reinvite.mutateAsync({ params: { id } })
          }}
        />
      )}
      {pendingEmail && (
        <Banner
          tone="warning"
          message={t("admin.member.pendingEmail", { email: pendingEmail })}
        />
      )}
    </>
  );
}
