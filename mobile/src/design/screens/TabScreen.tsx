import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { MIN_TOUCH_SIZE, spacing } from '../tokens';
import { ScreenScrollView, type ScrollOptions } from './ScreenScrollView';
import { useScreenStyles } from './screenStyles';

interface TabScreenProps extends ScrollOptions {
  title: string;
  /** A control beside the title. */
  headerAction?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  title,
  headerAction,
  children,
  ...scrollOptions
}: TabScreenProps): ReactNode {
  const { page } = useScreenStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[page, { paddingTop: insets.top }]}>
      <ScreenScrollView {...scrollOptions}>
        <Row wrap gap="sm" justify="space-between" style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {headerAction}
        </Row>
        {children}
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
