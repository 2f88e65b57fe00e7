import { createThemedStyles } from '../themeContext';
import { MAX_CONTENT_WIDTH, spacing } from '../tokens';

export const useScreenStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  /** Applies the page margins and centers the content on tablets. */
  contentColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
