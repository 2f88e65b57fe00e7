import type { ScheduledDose } from '@halflight/core/schedule';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text, useIsNarrowLayout } from '../../design';
import { useToday } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { openLogForm } from '../doseActions/doseNavigation';
import { useDoseTitle } from '../schedule/useDoseTitle';
import { DueBadge } from './DueBadge';
import { LastTakenCaption } from './LastTakenCaption';
import { SingleDoseCard } from './SingleDoseCard';
import { useDoseMenu } from './useDoseMenu';

/** Below more rows than this, the button would be out of view on a small phone. */
const MAX_ROWS_ABOVE_BUTTON = 2;

/** The doses that are due at one instant. */
export function DoseGroupCard({ doses }: { doses: readonly ScheduledDose[] }): ReactNode {
  const { t } = useTranslation('home');
  const today = useToday();
  const [firstDose] = doses;
  if (!firstDose) return null;
  if (doses.length === 1) return <SingleDoseCard dose={firstDose} />;

  const isButtonFirst = doses.length > MAX_ROWS_ABOVE_BUTTON;
  const logButton =
    firstDose.date <= today ? (
      <Button
        icon={Plus}
        label={t('dose.logTogether', { count: doses.length })}
        onPress={() => openLogForm(doses)}
      />
    ) : (
      <Button
        variant="tinted"
        icon={Plus}
        label={t('dose.log')}
        onPress={() => router.push('/log-dose')}
      />
    );

  return (
    <Card>
      <DueBadge dose={firstDose} />
      {isButtonFirst && logButton}
      {doses.map((dose) => (
        <GroupDoseRow key={dose.id} dose={dose} />
      ))}
      {!isButtonFirst && logButton}
    </Card>
  );
}

function GroupDoseRow({ dose }: { dose: ScheduledDose }): ReactNode {
  const getDoseTitle = useDoseTitle();
  const isNarrow = useIsNarrowLayout();
  const { menuButton, menuSheet } = useDoseMenu(dose);

  return (
    <Row gap="md">
      {!isNarrow && <CompoundTile compoundId={dose.compoundId} />}
      <Column fill>
        <Text role="heading" variant="cardTitle">
          {getDoseTitle(dose)}
        </Text>
        <LastTakenCaption compoundId={dose.compoundId} />
      </Column>
      {menuButton}
      {menuSheet}
    </Row>
  );
}
