import type { Period } from '@halflight/core/insights';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TabScreen } from '../../design';
import { ProGate } from '../paywall/ProGate';
import { FirstPullGate } from '../sync/FirstPullGate';
import { PeriodControl } from '../weight/PeriodControl';
import { InsightsSections } from './InsightsSections';
import { RequirementList } from './RequirementList';
import { SubjectChips } from './SubjectChips';
import { useInsightsQuery } from './useInsightsQuery';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <ProGate title={t('title')} isInTab>
      <TabScreen
        title={t('title')}
        headerAction={
          <Button
            label={t('askCoach')}
            icon={MessageCircle}
            size="small"
            onPress={() => router.push('/coach')}
          />
        }
      >
        <FirstPullGate>
          <InsightsContent />
        </FirstPullGate>
      </TabScreen>
    </ProGate>
  );
}

function InsightsContent(): ReactNode {
  const [period, setPeriod] = useState<Period>('twelveWeeks');
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const { requirements, report } = useInsightsQuery(period, subjectId);
  if (!report) return <RequirementList requirements={requirements} />;

  return (
    <>
      <PeriodControl value={period} onChange={setPeriod} />
      <SubjectChips
        subjects={report.subjects}
        selectedId={report.subject.id}
        onSelect={setSubjectId}
      />
      <InsightsSections report={report} />
    </>
  );
}
