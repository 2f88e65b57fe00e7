import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../themeContext';
import { THEMES } from '../themes';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { useOverlayStore } from './overlayStore';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and a form's pinned button. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, (state) => state.toast);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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
