import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo, spacing, useTheme } from '../../design';

const MAX_WIDTH = 420;

/** An opaque screen with the logo, drawn over the diary. */
export function PrivacyCover({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  // The keyboard is drawn above the app, and its suggestions reveal what was typed.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      <SafeAreaView style={StyleSheet.absoluteFill}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Logo size={104} color="onGradient" />
          {children}
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_WIDTH,
    padding: spacing.xl,
  },
});
