import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import House from 'lucide-react-native/icons/house';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  useWindowDimensions,
  View,
  type AccessibilityRole,
  type Role,
} from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../design';

export const TABS = [
  { name: 'index', icon: House },
  { name: 'calendar', icon: CalendarDays },
  { name: 'levels', icon: Activity },
  { name: 'check-in', icon: Smile },
  { name: 'insights', icon: Sparkles },
] as const;

/** iOS has no trait for a tab. VoiceOver reads a button inside a tab bar as one. */
const ROLES = Platform.select<{ tabList: AccessibilityRole; tab: Role }>({
  ios: { tabList: 'tabbar', tab: 'button' },
  default: { tabList: 'tablist', tab: 'tab' },
});

const INDICATOR_WIDTH = 56;
const INDICATOR_HEIGHT = 30;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('shell');
  const { colors } = useTheme();
  const styles = useStyles();
  const tabWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / TABS.length;
  const indicatorOffset = state.index * tabWidth + (tabWidth - INDICATOR_WIDTH) / 2;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(indicatorOffset, { duration: 220 }) }],
  }));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={ROLES.tabList} style={styles.tabs}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        {TABS.map(({ name, icon: Icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.secondary;
          return (
            <Touchable
              key={name}
              role={ROLES.tab}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon size={22} color={color} />
              </View>
              <Text
                variant="micro"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { color }]}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: { height: INDICATOR_HEIGHT, justifyContent: 'center' },
  label: { fontSize: 11 },
  indicator: {
    position: 'absolute',
    top: spacing.sm,
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
