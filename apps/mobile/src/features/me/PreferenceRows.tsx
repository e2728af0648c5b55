import Bell from "lucide-react-native/icons/bell";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Row,
  RowGroup,
  useActionSheet,
  type RowProps
} from "../../components/ui";
import { usePreference } from "../../hooks";
import { useAppNavigation } from "../../navigation";

const LANGUAGE_OPTIONS = ["system", "en", "zh-CN"] as const;
const THEME_OPTIONS = ["system", "light", "dark"] as const;

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [language, setLanguage] = usePreference("language");
  const [theme, setTheme] = usePreference("theme");
  return (
    <RowGroup title={t("profile.preferences")}>
      <Row
        title={t("profile.notifications.title")}
        icon={Bell}
        iconColor="coral"
        onPress={() => navigation.navigate("NotificationSettings")}
      />
      <OptionRow
        title={t("profile.language.title")}
        icon={Languages}
        iconColor="sky"
        options={LANGUAGE_OPTIONS}
        selectedOption={language}
        getLabel={option => t(`profile.language.options.${option}`)}
        onSelect={setLanguage}
      />
      <OptionRow
        title={t("profile.theme.title")}
        icon={SunMoon}
        iconColor="violet"
        options={THEME_OPTIONS}
        selectedOption={theme}
        getLabel={option => t(`profile.theme.options.${option}`)}
        onSelect={setTheme}
      />
    </RowGroup>
  );
}

interface OptionRowProps<Option> extends Pick<RowProps, "icon" | "iconColor"> {
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

function OptionRow<Option extends string>({
  options,
  selectedOption,
  getLabel,
  onSelect,
  ...rowProps
}: OptionRowProps<Option>): ReactNode {
  const showActionSheet = useActionSheet();
  return (
    <Row
      {...rowProps}
      value={getLabel(selectedOption)}
      onPress={() =>
        showActionSheet({
          title: rowProps.title,
          actions: options.map(option => ({
            label: getLabel(option),
            isSelected: option === selectedOption,
            onPress: () => onSelect(option)
          }))
        })
      }
    />
  );
}
