import { MAX_COACH_QUESTION_LENGTH } from '@halflight/core/api';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  createThemedStyles,
  FieldError,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
  typography,
  useTheme,
} from '../../design';

const MAX_INPUT_HEIGHT = 132;

interface QuestionInputProps {
  draft: string;
  /** Hides the draft, which the conversation shows meanwhile. */
  isSending: boolean;
  onChange: (draft: string) => void;
  onSend: (question: string) => void;
}

export function QuestionInput({
  draft,
  isSending,
  onChange,
  onSend,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation('coach');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const text = isSending ? '' : draft;
  const question = draft.trim();
  const isTooLong = question.length > MAX_COACH_QUESTION_LENGTH;

  function submitQuestion(): void {
    if (question === '' || isTooLong) inputRef.current?.focus();
    else onSend(question);
  }

  return (
    <>
      {isTooLong && (
        <FieldError message={t('questionTooLong', { maxLength: MAX_COACH_QUESTION_LENGTH })} />
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          ref={inputRef}
          aria-label={t('questionLabel')}
          placeholder={t('questionLabel')}
          value={text}
          onChangeText={onChange}
          readOnly={isSending}
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          variant={isSending ? 'inset' : 'primary'}
          onPress={submitQuestion}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...typography.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: (MIN_TOUCH_SIZE - typography.body.lineHeight) / 2,
    borderRadius: radii.card,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.inset,
    color: colors.text,
  },
}));
