import type { AnnouncementListQuery } from "@chancery/shared";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  PagedList,
  Screen,
  SegmentedTabs
} from "../../../components/ui";
import { useApiPages, useCurrentUser, useDraft } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { AnnouncementRow } from "../AnnouncementRow";
import { getDraftKey } from "../use-announcement-form";
import { useUnreadAnnouncementCount } from "../use-unread-announcement-count";

type Scope = AnnouncementListQuery["scope"];
const READER_SCOPES: Scope[] = ["all", "unread"];
const ADMIN_SCOPES: Scope[] = [...READER_SCOPES, "own"];

export function AnnouncementsScreen({
  navigation
}: StackScreenProps<"Announcements">): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === "admin";
  const unreadCount = useUnreadAnnouncementCount();
  const { draft } = useDraft(getDraftKey());
  const [scope, setScope] = useState<Scope>("all");
  const query = useApiPages("listAnnouncements", { query: { scope } });
  const tabs = (isAdmin ? ADMIN_SCOPES : READER_SCOPES).map(value => ({
    value,
    label: t(`announcements.scopes.${value}`),
    badgeCount: value === "unread" ? unreadCount : 0
  }));
  return (
    <Screen
      title={t("announcements.title")}
      toolbar={<SegmentedTabs tabs={tabs} value={scope} onChange={setScope} />}
      footer={
        isAdmin && (
          <Button
            icon={Megaphone}
            label={t(
              draft ? "announcements.continueDraft" : "announcements.newTitle"
            )}
            onPress={() => navigation.navigate("AnnouncementEditor")}
          />
        )
      }
    >
      <PagedList
        key={scope}
        query={query}
        renderItem={item => <AnnouncementRow announcement={item} />}
        empty={{
          icon: Megaphone,
          message: t(`announcements.empty.${scope}`),
          action: isAdmin
            ? undefined
            : { label: t("common.checkAgain"), onPress: () => query.refetch() }
        }}
      />
    </Screen>
  );
}
