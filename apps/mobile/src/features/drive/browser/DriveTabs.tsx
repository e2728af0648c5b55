import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedTabs } from "../../../components/ui";
import { DRIVE_TABS, type DriveTab } from "./use-listing";

interface DriveTabsProps {
  value: DriveTab;
  onChange: (tab: DriveTab) => void;
}

export function DriveTabs(props: DriveTabsProps): ReactNode {
  const { t } = useTranslation();
  const tabs = DRIVE_TABS.map(value => ({
    value,
    label: t(`drive.tabs.${value}`)
  }));
  return <SegmentedTabs tabs={tabs} {...props} />;
}
