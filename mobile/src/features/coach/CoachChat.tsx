import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Chip, IconButton, Row, spacing, StackScreen, StatusCard } from '../../design';
import { useCoachContextQuery, useConversationQuery, type CoachContext } from './coachQueries';
import { FailureBanner } from './FailureBanner';
import { MessageList } from './MessageList';
import { QuestionInput } from './QuestionInput';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useAskCoach } from './useAskCoach';
import { useCoachPrivacyActions } from './useCoachPrivacyActions';

interface CoachChatProps {
  /** The typed question. It is cleared only once its answer is saved. */
  draft: string;
  onDraftChange: (draft: string) => void;
}

export function CoachChat({ draft, onDraftChange }: CoachChatProps): ReactNode {
  const { t } = useTranslation('coach');
  const context = useCoachContextQuery();
  const { messages } = useConversationQuery();
  const { clearConversation } = useCoachPrivacyActions();
  const { askCoach, pendingQuestion, failure } = useAskCoach(context, () => onDraftChange(''));
  const isEmpty = messages.length === 0;

  function sendQuestion(question: string): void {
    Keyboard.dismiss();
    onDraftChange(question);
    askCoach(question);
  }

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      headerAction={
        !isEmpty && (
          <IconButton icon={Eraser} label={t('clear.title')} onPress={clearConversation} />
        )
      }
      footer={
        <>
          {failure && <FailureBanner failure={failure} />}
          <QuestionInput
            draft={draft}
            isSending={pendingQuestion !== null}
            onChange={onDraftChange}
            onSend={sendQuestion}
          />
        </>
      }
    >
      <ContextChip context={context} />
      <MessageList messages={messages} pendingQuestion={pendingQuestion}>
        {isEmpty && <EmptyConversationCard hasRecords={context.records.length > 0} />}
        {draft === '' && (
          <SuggestedQuestions
            records={context.records}
            isCompact={!isEmpty}
            onSelect={sendQuestion}
          />
        )}
      </MessageList>
    </StackScreen>
  );
}

/** There is no shortcut to log a dose, because using a feature must not prompt one. */
function EmptyConversationCard({ hasRecords }: { hasRecords: boolean }): ReactNode {
  const { t } = useTranslation(['coach', 'weight']);
  const addAction = { label: t('weight:add'), onPress: (): void => router.push('/weights/new') };
  return (
    <StatusCard
      icon={MessageCircle}
      title={t('empty.title')}
      message={t(hasRecords ? 'empty.message' : 'empty.noRecords')}
      secondaryAction={hasRecords ? undefined : addAction}
    />
  );
}

function ContextChip({ context }: { context: CoachContext }): ReactNode {
  const { t } = useTranslation('coach');
  const { windowDays, records, omittedCount } = context;
  const label =
    omittedCount > 0
      ? t('truncatedSummary', { windowDays, sentCount: records.length })
      : t('contextSummary', { windowDays, count: records.length });
  return (
    <Row justify="center" style={styles.contextChip}>
      <Chip icon={SlidersHorizontal} label={label} onPress={() => router.push('/coach-context')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  contextChip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
