import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  spacing,
  StatusCard,
  useAnnouncement,
  type Action,
} from '../../design';

interface FailureScreenProps {
  title: string;
  message: string;
  action: Action;
}

/** A full-screen failure. It depends on neither the database nor the router. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(props.title);
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusCard icon={TriangleAlert} tone="notice" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.lg,
  },
}));
