import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchButton } from "../../../components/ui";
import type { StackScreenProps } from "../../../navigation";
import { DriveTabs } from "../browser/DriveTabs";
import { ListingScreen } from "../browser/ListingScreen";
import { useListing, type DriveTab } from "../browser/use-listing";

export function DriveScreen({
  navigation
}: StackScreenProps<"Drive">): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<DriveTab>("personal");
  const listing = useListing({ tab });
  return (
    <ListingScreen
      title={t("drive.title")}
      listing={listing}
      toolbar={
        <>
          <SearchButton
            label={t("drive.search.placeholder")}
            onPress={() => navigation.navigate("DriveSearch", {})}
          />
          <DriveTabs value={tab} onChange={setTab} />
        </>
      }
    />
  );
}
