import { Portal } from '@gorhom/portal';
import { NavigationContext } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { createThemedStyles } from '../themeContext';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { useHardwareBack } from '../useHardwareBack';
import { useOverlayStore } from './overlayStore';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons pinned under the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. It renders through a portal, so `children` do
 * not receive the screen's form or route context, and a text input must keep its state inside them.
 */
export function Sheet(props: SheetProps): ReactNode {
  const store = useOverlayStore();
  const navigation = use(NavigationContext);
  useHardwareBack(props.onClose);
  useAnnouncement(joinAccessibilityLabels([props.title, props.subtitle]));

  // A notification or a link can open another screen, which the sheet must not cover.
  useEffect(() => navigation?.addListener('blur', props.onClose), [navigation, props.onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    store.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
    return () => store.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
  }, [store]);

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="dialog"
      aria-label={joinAccessibilityLabels([title, subtitle])}
      // View ignores aria-modal. Without this prop it is flattened and gets no escape gesture.
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          entering={FadeInDown.duration(220)}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <Row gap="md" style={styles.header}>
            <Column fill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
            </Column>
            <IconButton icon={X} label={t('close')} variant="inset" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    ...elevation,
  },
  fullHeight: { flexGrow: 1 },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
