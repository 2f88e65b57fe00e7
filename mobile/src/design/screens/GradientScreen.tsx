import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../themeContext';
import { spacing } from '../tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollView, type ScrollOptions } from './ScreenScrollView';
import { useScreenStyles } from './screenStyles';

const FADE_HEIGHT = 200;
const OVERSCROLL_HEIGHT = 800;

interface GradientScreenProps extends ScrollOptions {
  /** Drawn on the gradient, in the "onGradient" color. */
  header: ReactNode;
  /** From `useIsFocused()`. The status bar is light only while this screen is visible. */
  isFocused: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose header gradient fades into the page behind the first cards. */
export function GradientScreen({
  header,
  isFocused,
  footer,
  children,
  ...scrollOptions
}: GradientScreenProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { page, contentColumn } = useScreenStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={page}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScreenScrollView
        {...scrollOptions}
        footerHeight={footerHeight}
        refreshColor="onGradient"
        header={
          <View>
            <View style={styles.overscroll} />
            <LinearGradient
              colors={[colors.gradientStart, colors.gradientEnd]}
              style={StyleSheet.absoluteFill}
            />
            <LinearGradient colors={[colors.gradientEnd, colors.page]} style={styles.fade} />
            <View style={[contentColumn, styles.header]}>{header}</View>
          </View>
        }
      >
        {children}
      </ScreenScrollView>
      {footer ? (
        <ScreenFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statusBarBackground: { backgroundColor: colors.gradientStart },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.gradientStart,
  },
  fade: { position: 'absolute', bottom: 1 - FADE_HEIGHT, left: 0, right: 0, height: FADE_HEIGHT },
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
