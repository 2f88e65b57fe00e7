import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../tokens';
import { navigateBack } from './navigateBack';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollView, type ScrollOptions } from './ScreenScrollView';
import { useScreenStyles } from './screenStyles';

interface StackScreenProps extends ScrollOptions {
  title: string;
  /** "close" is for forms, which slide up. */
  dismissal?: 'back' | 'close';
  /** An IconButton at the end of the header. */
  headerAction?: ReactNode;
  /** Pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** False when `children` is a list, which then scrolls and applies the page margins itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  dismissal = 'back',
  headerAction,
  footer,
  isScrollable = true,
  children,
  ...scrollOptions
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const { page, contentColumn } = useScreenStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[page, { paddingTop: insets.top }]}>
      <Row gap="sm" style={[contentColumn, styles.header]}>
        <IconButton
          icon={dismissal === 'back' ? ChevronLeft : X}
          label={t(dismissal)}
          onPress={navigateBack}
        />
        <Text
          role="heading"
          variant="cardTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.headerAction}>{headerAction}</View>
      </Row>
      {isScrollable ? (
        <ScreenScrollView
          {...scrollOptions}
          bottomInset={footer ? 0 : insets.bottom}
          footerHeight={footerHeight}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <Column fill style={styles.listContainer}>
          {children}
        </Column>
      )}
      {footer ? (
        <ScreenFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  title: { flex: 1 },
  headerAction: { minWidth: MIN_TOUCH_SIZE },
  listContainer: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
