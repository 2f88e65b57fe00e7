import type { ScheduledDose } from '@halflight/core/schedule';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  Row,
  spacing,
  Text,
  useHasLargeText,
  type Action,
} from '../../design';
import { useToday } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { openCompoundLogForm, openLogForm, openMoveForm } from '../doseActions/doseNavigation';
import { useDoseSkipping } from '../doseActions/useDoseSkipping';
import { useDoseTitle } from '../doseActions/useDoseTitle';
import { useMovableDoseIdsQuery } from '../schedule/scheduleQueries';
import { DoseMenuButton, DueBadge, LastTakenCaption } from './DoseCardParts';

export function SingleDoseCard({ dose }: { dose: ScheduledDose }): ReactNode {
  const getDoseTitle = useDoseTitle();
  const hasLargeText = useHasLargeText();
  const isDue = dose.date <= useToday();

  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <DueBadge dose={dose} />
          <Text role="heading" variant="heading" style={styles.title}>
            {getDoseTitle(dose)}
          </Text>
          <LastTakenCaption compoundId={dose.compoundId} hasSite />
        </Column>
        {!hasLargeText && <CompoundTile compoundId={dose.compoundId} size="large" />}
      </Row>
      <Row wrap gap="sm">
        {isDue ? <DueDoseButtons dose={dose} /> : <NextDoseButtons dose={dose} />}
      </Row>
    </Card>
  );
}

function DueDoseButtons({ dose }: { dose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('home');
  const { skipDose } = useDoseSkipping();
  return (
    <>
      <View style={styles.mainAction}>
        <Button icon={Plus} label={t('dose.log')} onPress={() => openLogForm([dose])} />
      </View>
      <SecondaryActions
        dose={dose}
        action={{ label: t('dose.skip'), onPress: () => skipDose(dose) }}
      />
    </>
  );
}

/** The form opens for the compound, not the dose, so it never pre-fills a later day's amount. */
function NextDoseButtons({ dose }: { dose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('home');
  const isMovable = useMovableDoseIdsQuery().includes(dose.id);
  return (
    <>
      <View style={styles.mainAction}>
        <Button
          variant="tinted"
          icon={Plus}
          label={t('dose.log')}
          onPress={() => openCompoundLogForm(dose.compoundId)}
        />
      </View>
      {isMovable ? (
        <SecondaryActions
          dose={dose}
          action={{ label: t('dose.move'), onPress: () => openMoveForm(dose) }}
        />
      ) : (
        <DoseMenuButton dose={dose} />
      )}
    </>
  );
}

/** Wraps below the main action as one unit when the labels are long. */
function SecondaryActions({ dose, action }: { dose: ScheduledDose; action: Action }): ReactNode {
  return (
    <Row gap="sm" style={styles.secondaryActions}>
      <View style={styles.secondaryAction}>
        <Button {...action} variant="tinted" />
      </View>
      <DoseMenuButton dose={dose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: 2 },
  mainAction: { flexGrow: 5, maxWidth: '100%' },
  secondaryActions: { flexGrow: 1, maxWidth: '100%' },
  secondaryAction: { flexGrow: 1, flexShrink: 1, minWidth: 68 },
});
