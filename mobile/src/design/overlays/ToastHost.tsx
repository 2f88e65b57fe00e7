import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../themeContext';
import { THEMES } from '../themes';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { useOverlayStore, type Toast } from './overlayStore';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;
/** A screen reader needs time to speak the message and to move its focus to the action. */
const SCREEN_READER_ACTION_DURATION_MS = 20_000;

/** Clears the tab bar. */
const MIN_BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, (state) => state.toast);
  const footerHeight = useStore(store, (state) => state.footerHeight);
  useAnnouncement(toast?.message ?? null, toast);

  useEffect(() => {
    if (!toast) return;
    function dismissToast(): void {
      if (store.getState().toast === toast) store.setState({ toast: null });
    }
    void getDurationMs(toast).then((durationMs) => setTimeout(dismissToast, durationMs));
  }, [store, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const bottom = Math.max(insets.bottom + MIN_BOTTOM_OFFSET, footerHeight + spacing.md);
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View role="status" entering={FadeInDown.duration(200)} style={styles.toast}>
        <Text variant="label" color="page" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            style={styles.action}
            onPress={() => {
              store.setState({ toast: null });
              action.onPress();
            }}
          >
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

async function getDurationMs({ action }: Toast): Promise<number> {
  if (!action) return MESSAGE_DURATION_MS;
  const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
  return isScreenReaderEnabled ? SCREEN_READER_ACTION_DURATION_MS : ACTION_DURATION_MS;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // The toast inverts the theme, so its action uses the other theme's accent.
  actionLabel: { color: THEMES[isDark ? 'light' : 'dark'].colors.accent },
}));
