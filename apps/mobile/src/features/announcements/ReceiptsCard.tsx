import Eye from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../components/ui";
import { useAppNavigation } from "../../navigation";
import { useReceipts } from "./use-receipts";

export function ReceiptsCard({
  announcementId
}: {
  announcementId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receipts = useReceipts(announcementId).data;
  return (
    <RowGroup>
      <Row
        icon={Eye}
        title={
          receipts
            ? t("announcements.readCount", {
                readCount: receipts.readCount,
                recipientCount: receipts.readCount + receipts.unreadCount
              })
            : t("announcements.receiptsTitle")
        }
        subtitle={t("announcements.receiptsVisibility")}
        onPress={() =>
          navigation.navigate("AnnouncementReceipts", { announcementId })
        }
      />
    </RowGroup>
  );
}
