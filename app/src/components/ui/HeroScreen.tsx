import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { COVER_THEME } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';
import { ContourCover } from './ContourCover';
import type { CoverPalette } from './coverPattern';
import { HEADER_BAR_HEIGHT, HeaderBar, type HeaderBarProps } from './HeaderBar';
import { OfflineBar } from './OfflineBar';
import { useRefreshControl } from './useRefreshControl';
import { useScrollEndPadding } from './useScrollEndPadding';

interface HeroScreenProps extends HeaderBarProps {
  /** The document id. It is known before the document loads, so the cover never changes. */
  coverId: string;
  palette?: CoverPalette;
  /** The content at the bottom of the cover. */
  hero?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

const MIN_HERO_HEIGHT = 124;
/** The scroll offset at which the hero's text reaches the header, which then turns opaque and shows `title`. */
const COLLAPSE_OFFSET = 56;
const FADE_DURATION_MS = 160;
/** The space below the caret that the keyboard leaves visible: enough for a submit button. */
const CARET_CLEARANCE = 140;

/** A detail screen: a cover that scrolls away under a floating header. */
export function HeroScreen({
  coverId,
  palette,
  hero,
  footer,
  onRefresh,
  children,
  title,
  ...headerProps
}: HeroScreenProps): ReactElement {
  const theme = useAppTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(onRefresh, insets.top);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const headerColors = { backgroundColor: theme.colors.background, borderColor: theme.colors.outlineVariant };

  return (
    <View style={styles.screen}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <View style={styles.header}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, headerColors, fadeStyle]} />
        <ThemeProvider theme={isCollapsed ? theme : COVER_THEME}>
          <HeaderBar title={isCollapsed ? title : undefined} {...headerProps} />
        </ThemeProvider>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <ContourCover id={coverId} palette={palette} style={{ paddingTop: insets.top + HEADER_BAR_HEIGHT }}>
          <View style={styles.hero}>{hero}</View>
        </ContourCover>
        <OfflineBar />
        <View style={[styles.body, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  headerBackground: { borderBottomWidth: 1, pointerEvents: 'none' },
  hero: {
    minHeight: MIN_HERO_HEIGHT,
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  body: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
});
