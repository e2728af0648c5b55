import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { createContext, useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, sizes, spacing } from "../../styles";
import { Button } from "./Button";
import type { IconComponent } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import type { LabeledAction, PressHandler } from "./toast-context";

export interface HeaderAction extends LabeledAction {
  /** Without an icon, the label is shown as a text button. */
  icon?: IconComponent;
  isDisabled?: boolean;
}

/** An action that every header below the provider shows before its own. */
export const GlobalHeaderActionContext = createContext<HeaderAction | null>(
  null
);

export interface ScreenHeaderProps {
  /** "tab" has a large title and no back button. "modal" has a close button instead of one. */
  variant?: "page" | "tab" | "modal";
  title: string;
  subtitle?: string;
  /** Precedes the title, such as an avatar. */
  titleLeading?: ReactNode;
  /** At most two fit a small phone. Falsy entries are skipped. */
  actions?: (HeaderAction | false | null | undefined)[];
  /** Defaults to `navigation.goBack`. */
  onBack?: PressHandler;
}

export function ScreenHeader({
  variant = "page",
  title,
  subtitle,
  titleLeading,
  actions = [],
  onBack
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const globalAction = useContext(GlobalHeaderActionContext);
  const isTab = variant === "tab";
  const isModal = variant === "modal";
  // The global action is muted, so that the screen's own actions stand out.
  const mutedAction = globalAction && {
    ...globalAction,
    color: "textSecondary" as const
  };
  const shownActions = [!isModal && mutedAction, ...actions].filter(
    action => !!action
  );

  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={t(isModal ? "common.close" : "common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      {titleLeading ? (
        <View style={styles.titleLeading}>{titleLeading}</View>
      ) : null}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={isTab ? "tabTitle" : "pageTitle"}
            numberOfLines={isTab || subtitle ? 1 : 2}
            // A tab title is already large, and would be truncated if it grew.
            maxFontSizeMultiplier={isTab ? 1 : COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {shownActions.map(({ icon, ...action }) =>
        icon ? (
          <IconButton
            key={action.label}
            icon={icon}
            variant={isTab ? "outlined" : "plain"}
            {...action}
          />
        ) : (
          <Button key={action.label} variant="text" {...action} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm
  },
  tabHeader: {
    minHeight: sizes.header + spacing.sm,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter
  },
  titleLeading: { marginRight: spacing.md },
  titles: { flex: 1 }
});
