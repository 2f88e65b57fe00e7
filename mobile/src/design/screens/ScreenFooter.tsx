import { useFocusEffect } from 'expo-router';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { useOverlayStore } from '../overlays/overlayStore';
import { createThemedStyles } from '../themeContext';
import { spacing } from '../tokens';
import { useScreenStyles } from './screenStyles';

interface ScreenFooterProps {
  /** The last value that `onHeightChange` received. */
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Stays above the keyboard, with a button that dismisses it: iOS number pads have no return key. */
export function ScreenFooter({ height, onHeightChange, children }: ScreenFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentColumn } = useScreenStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const store = useOverlayStore();

  useFocusEffect(
    useCallback(() => {
      store.setState({ footerHeight: height });
      return () => store.setState({ footerHeight: 0 });
    }, [store, height]),
  );

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <Row gap="sm" style={contentColumn}>
          <Column fill gap="sm">
            {children}
          </Column>
          {isKeyboardVisible && (
            <IconButton
              icon={KeyboardOff}
              label={t('hideKeyboard')}
              variant="inset"
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </Row>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
