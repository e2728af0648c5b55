import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { BrandMark, Text } from "../../components/ui";
import {
  brandColors,
  createStyles,
  radius,
  sizes,
  spacing
} from "../../styles";

const SHORT_WINDOW_HEIGHT = 700;
/** How far the arcs extend behind the card. */
const ARC_OVERLAP = 120;

interface WelcomeLayoutProps {
  title: string;
  description?: string;
  isFocused?: boolean;
  /** Below the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The mark over green arcs, above one card. */
export function WelcomeLayout({
  title,
  description,
  isFocused = true,
  footer,
  children
}: WelcomeLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <KeyboardAwareScrollView
        // Keeps the button under the focused field above the keyboard.
        bottomOffset={2 * sizes.control}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <BrandHeader />
        <View style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {description ? (
              <Text color="textSecondary">{description}</Text>
            ) : null}
          </View>
          {children}
        </View>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.brand, isShort && styles.shortBrand]}>
      <View aria-hidden style={styles.arcs}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Path
            d="M0 0H100V92Q50 108 0 92Z"
            fill={brandColors.bright}
            opacity={0.25}
          />
          <Path d="M0 0H100V78Q50 100 0 78Z" fill={brandColors.bright} />
          <Path d="M0 0H100V60Q50 94 0 60Z" fill={brandColors.deep} />
        </Svg>
      </View>
      <View style={styles.mark}>
        <BrandMark size={isShort ? 40 : 76} />
      </View>
      <Text variant="headline" color="onAccent">
        {t("common.appName")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: brandColors.deep },
  scrollView: { flex: 1, backgroundColor: colors.page },
  brand: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingTop: 56,
    paddingBottom: 40
  },
  shortBrand: {
    flexDirection: "row",
    paddingTop: spacing.xl,
    paddingBottom: spacing.xl
  },
  arcs: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    bottom: -ARC_OVERLAP
  },
  mark: {
    padding: 6,
    borderRadius: radius.full,
    backgroundColor: brandColors.onBrand
  },
  card: {
    gap: spacing.lg,
    marginHorizontal: 20,
    padding: 20,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`
  },
  heading: { gap: spacing.xs },
  footer: {
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg
  }
}));
