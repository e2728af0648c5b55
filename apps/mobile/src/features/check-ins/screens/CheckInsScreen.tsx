import type { CheckInListQuery } from "@chancery/shared";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  PagedList,
  QueuedItemRow,
  RowGroup,
  Screen,
  SegmentedTabs
} from "../../../components/ui";
import { useApiPages, useQueuedRequests } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { spacing } from "../../../styles";
import { useSupervisedUnits } from "../../attendance";
import { CheckInCard } from "../CheckInCard";

type Scope = CheckInListQuery["scope"];
const SCOPES: Scope[] = ["own", "team"];

export function CheckInsScreen({
  navigation
}: StackScreenProps<"CheckIns">): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const hasTeam = useSupervisedUnits().length > 0;
  const [scope, setScope] = useState<Scope>("own");
  // Other people's locations are not kept on the phone.
  const query = useApiPages(
    "listCheckIns",
    { query: { scope } },
    { isPersisted: scope === "own" }
  );
  const queuedItems = useQueuedRequests("createCheckIn");
  const showsQueue = scope === "own" && queuedItems.length > 0;

  function openForm(): void {
    setScope("own");
    navigation.navigate("CheckInForm");
  }

  return (
    <Screen
      title={t("checkIns.title")}
      toolbar={
        hasTeam && (
          <SegmentedTabs
            tabs={SCOPES.map(value => ({
              value,
              label: t(`checkIns.scopes.${value}`)
            }))}
            value={scope}
            onChange={setScope}
          />
        )
      }
      footer={
        <Button
          icon={MapPin}
          label={t("checkIns.newTitle")}
          onPress={openForm}
        />
      }
    >
      <PagedList
        key={scope}
        query={query}
        renderItem={checkIn => (
          <View style={styles.item}>
            <CheckInCard checkIn={checkIn} />
          </View>
        )}
        empty={
          showsQueue
            ? null
            : { icon: MapPin, message: t(`checkIns.empty.${scope}`) }
        }
        header={
          showsQueue && (
            <View style={styles.item}>
              <RowGroup>
                {queuedItems.map(item => {
                  const { address, at } = item.payload.input.body;
                  return (
                    <QueuedItemRow
                      key={item.id}
                      item={item}
                      icon={MapPin}
                      iconColor="coral"
                      title={address}
                      subtitle={at && formatDateTime(at)}
                    />
                  );
                })}
              </RowGroup>
            </View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
});
