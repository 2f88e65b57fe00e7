import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  ErrorViewsContext,
  SubmitCountContext,
  type ErrorViews,
} from '../fields/validationContexts';
import { useTheme } from '../themeContext';
import type { ColorName } from '../themes';
import { spacing } from '../tokens';
import { useScreenStyles } from './screenStyles';

/** Space above a scrolled-to error, so that its field is visible too. */
const ERROR_SCROLL_MARGIN = 140;

export interface ScrollOptions {
  /** Enables pull-to-refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  /** The form's submit count. Each increase scrolls to the first FieldError, if there is one. */
  submitCount?: number;
  /** The height below the caret that stays visible above the keyboard and the footer. */
  caretMargin?: number;
}

interface ScreenScrollViewProps extends ScrollOptions {
  /** Full-width content above the content column. */
  header?: ReactNode;
  bottomInset?: number;
  footerHeight?: number;
  refreshColor?: ColorName;
  children: ReactNode;
}

export function ScreenScrollView({
  refresh,
  submitCount = 0,
  caretMargin = spacing.xxl,
  header,
  bottomInset = 0,
  footerHeight = 0,
  refreshColor = 'accent',
  children,
}: ScreenScrollViewProps): ReactNode {
  const { colors } = useTheme();
  const { contentColumn } = useScreenStyles();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState<ErrorViews>(() => new Set());

  useEffect(() => {
    const content = contentRef.current;
    const views = [...errorViews].flatMap((viewRef) => viewRef.current ?? []);
    if (submitCount === 0 || !content || views.length === 0) return;
    void Promise.all(views.map((view) => measureTop(view, content))).then((offsets) => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(...offsets) - ERROR_SCROLL_MARGIN),
      });
    });
  }, [submitCount, errorViews]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + caretMargin}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
            tintColor={colors[refreshColor]}
            style={Platform.OS === 'ios' && styles.refreshControl}
          />
        )
      }
    >
      <View ref={contentRef} collapsable={false}>
        {header}
        <View style={[contentColumn, styles.content, { paddingBottom: bottomInset + spacing.xl }]}>
          <ErrorViewsContext value={errorViews}>
            <SubmitCountContext value={submitCount}>{children}</SubmitCountContext>
          </ErrorViewsContext>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  // iOS draws the spinner behind the content, where GradientScreen's overscroll would cover it.
  refreshControl: { zIndex: 1 },
});
