import { convertToLocalDate, type Instant } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Column, createThemedStyles, radii, spacing, Text } from '../../design';
import { useClock, useFormatters, useToday } from '../../runtime';

interface QuestionBubbleProps extends Pick<ViewProps, 'onLayout'> {
  text: string;
  /** Defaults to now. */
  askedAt?: Instant;
}

/** Shows the date of an earlier question, because its answer describes the diary as it was then. */
export function QuestionBubble({ text, askedAt, onLayout }: QuestionBubbleProps): ReactNode {
  const { formatDay } = useFormatters();
  const { now, timeZone } = useClock();
  const today = useToday();
  const styles = useStyles();
  const date = convertToLocalDate(askedAt ?? now, timeZone);

  return (
    <Column align="flex-end" gap="xs" onLayout={onLayout}>
      {date !== today && (
        <Text variant="caption" color="secondary">
          {formatDay(date)}
        </Text>
      )}
      <View style={styles.bubble}>
        <Text selectable color="onAccent">
          {text}
        </Text>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.sm,
    backgroundColor: colors.accent,
  },
}));
