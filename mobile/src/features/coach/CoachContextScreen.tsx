import { selectCoachHistory } from '@halflight/core/coach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  CardSegment,
  Column,
  ListCard,
  ListRow,
  ScreenList,
  SectionHeader,
  spacing,
  StackScreen,
} from '../../design';
import { useCoachContextQuery, useConversationQuery, type CoachContext } from './coachQueries';
import { CoachRecordRow } from './CoachRecordRow';
import { ContextOptionsCard } from './ContextOptionsCard';

/** Sets and previews what the next question sends. */
export function CoachContextScreen(): ReactNode {
  const { t } = useTranslation('coach');
  const context = useCoachContextQuery();
  const { records } = context;

  return (
    <StackScreen title={t('context.title')} isScrollable={false}>
      <ScreenList
        data={records}
        keyExtractor={(record) => record.id}
        ListHeaderComponent={<ContextHeader context={context} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
            <CoachRecordRow record={item} />
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}

function ContextHeader({ context }: { context: CoachContext }): ReactNode {
  const { t } = useTranslation('coach');
  const history = selectCoachHistory(useConversationQuery());
  const sentCount = context.records.length;
  const totalCount = sentCount + context.omittedCount;

  return (
    <Column gap="md" style={styles.header}>
      <ContextOptionsCard context={context} />
      <Banner tone="accent" message={t('context.explanation')} />
      {history.length > 0 && (
        <>
          <SectionHeader title={t('context.messages')} />
          <ListCard>
            {history.map(({ role, text }, index) => (
              <ListRow key={index} title={t(`context.roles.${role}`)} description={text} />
            ))}
          </ListCard>
        </>
      )}
      <SectionHeader title={t('context.records', { count: sentCount })} />
      {sentCount < totalCount && (
        <Banner
          title={t('context.truncatedTitle', { sentCount, totalCount })}
          message={t('context.truncatedMessage')}
        />
      )}
      {sentCount === 0 && <Banner tone="neutral" message={t('empty.noRecords')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
