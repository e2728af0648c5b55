import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../../hooks";
import { createStyles, spacing, useTheme, type ColorName } from "../../styles";
import { Banner } from "./Banner";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import type { PressHandler } from "./toast-context";
import { useRefreshControl } from "./use-refresh-control";

interface ScreenBodyProps {
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh, for a scrollable screen. */
  onRefresh?: PressHandler;
  children: ReactNode;
}

export interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Scrolls, pads and spaces the children. Otherwise they fill the screen, as a list does. */
  isScrollable?: boolean;
  /** Stays under the header, such as tabs or a search field. */
  toolbar?: ReactNode;
  /** Behind the body and the bottom safe area. */
  background?: ColorName;
}

/** The frame of every screen: safe areas, header, offline strip and keyboard avoidance. */
export function Screen({
  isScrollable,
  toolbar,
  background = "page",
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const Body = isScrollable ? ScrollableBody : FixedBody;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left,
          paddingRight: insets.right,
          // The tab bar covers the bottom inset of a tab.
          paddingBottom: headerProps.variant === "tab" ? 0 : insets.bottom
        }
      ]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ScreenHeader {...headerProps} />
        {!isOnline && (
          <Banner
            isInset
            tone="danger"
            icon={WifiOff}
            message={t("common.offline")}
          />
        )}
        {toolbar}
      </View>
      <Body
        footer={footer ? <View style={styles.footer}>{footer}</View> : null}
        onRefresh={onRefresh}
      >
        {children}
      </Body>
    </View>
  );
}

function FixedBody({ footer, children }: ScreenBodyProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

function ScrollableBody({
  footer,
  onRefresh,
  children
}: ScreenBodyProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        // Leaves room for the focused field's error message.
        bottomOffset={footerHeight + 2 * spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        tabIndex={0}
        style={styles.fill}
        contentContainerStyle={styles.scrollContainer}
      >
        <View style={styles.scrollContent}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: { backgroundColor: colors.page },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.page
  }
}));
