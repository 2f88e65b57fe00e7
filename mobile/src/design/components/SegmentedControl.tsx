import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The background that the control is drawn on. */
  background?: 'card' | 'page';
  /**
   * Sizes the control to its labels. Required inside a row: unlike CSS, Yoga gives a row whose
   * children grow all the available width, which leaves none for its siblings.
   */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  background = 'card',
  isCompact = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, background === 'page' && styles.trackOnPage]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.growingSegment]}
          >
            <View
              style={[
                styles.thumb,
                isCompact && styles.compactThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <Text variant="label" color={isSelected ? 'text' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  trackOnPage: { backgroundColor: colors.border },
  segment: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', padding: 3 },
  growingSegment: { flexGrow: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  compactThumb: { paddingHorizontal: 10 },
  selectedThumb: {
    backgroundColor: isDark ? colors.outline : colors.card,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)',
  },
}));
