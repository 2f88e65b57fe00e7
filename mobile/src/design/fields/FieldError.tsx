import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { ErrorViewsContext, SubmitCountContext } from './validationContexts';

/** A validation message. After each failed submit it is announced, and its screen scrolls to it. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message ?? null, use(SubmitCountContext));

  useEffect(() => {
    errorViews?.add(viewRef);
    return () => void errorViews?.delete(viewRef);
  }, [errorViews]);

  if (message === undefined) return null;
  return (
    <View ref={viewRef} collapsable={false} style={styles.error}>
      <Text role="alert" variant="captionStrong" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.xs } });
