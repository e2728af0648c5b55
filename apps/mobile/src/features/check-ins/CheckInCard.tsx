import type { CheckIn } from "@chancery/shared";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Card, IconTile, StatusPill, Text } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useFormatters } from "../../i18n";
import { spacing } from "../../styles";
import { formatCoordinates } from "../attendance";
import { PhotoGrid } from "../files";

// Uploading photos takes some time even with a connection.
const MIN_SHOWN_DELAY_MS = 2 * 60_000;

export function CheckInCard({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime, formatDateTime } = useFormatters();
  const { user, at, receivedAt, address, note, photos, isMocked } = checkIn;
  const isOwn = useCurrentUser().id === user.id;
  const time = `${formatRelativeDay(at)} ${formatTime(at)}`;
  const isDelayed =
    Date.parse(receivedAt) - Date.parse(at) >= MIN_SHOWN_DELAY_MS;
  return (
    <Card>
      <View style={styles.header}>
        {isOwn ? (
          <IconTile icon={MapPin} color="coral" />
        ) : (
          <Avatar size="small" name={user.name} url={user.avatarUrl} />
        )}
        <View style={styles.texts}>
          <Text selectable variant="rowTitle">
            {address}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isOwn ? time : `${user.name} · ${time}`}
          </Text>
        </View>
      </View>
      {note ? <Text selectable>{note}</Text> : null}
      {photos.length > 0 && <PhotoGrid files={photos} />}
      <View style={styles.footer}>
        <Text
          selectable
          variant="footnote"
          color="textSecondary"
          style={styles.coordinates}
        >
          {formatCoordinates(checkIn)}
        </Text>
        {isMocked && (
          <StatusPill
            tone="danger"
            icon={TriangleAlert}
            label={t("attendance.figures.mocked")}
          />
        )}
        {isDelayed && (
          <StatusPill
            tone="info"
            icon={CloudUpload}
            label={t("checkIns.receivedAt", {
              time: formatDateTime(receivedAt)
            })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm
  },
  coordinates: { flexGrow: 1 }
});
