import type { ScheduledDose } from '@halflight/core/schedule';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Row, spacing, Text, useIsNarrowLayout } from '../../design';
import { useToday } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { openCompoundLogForm, openLogForm, openMoveForm } from '../doseActions/doseNavigation';
import { useDoseSkipping } from '../doseActions/useDoseSkipping';
import { useMovableDoseIdsQuery } from '../schedule/scheduleQueries';
import { useDoseTitle } from '../schedule/useDoseTitle';
import { DueBadge } from './DueBadge';
import { LastTakenCaption } from './LastTakenCaption';
import { useDoseMenu } from './useDoseMenu';

/** A narrow layout omits the tile and moves the menu up, so the title and actions get the full width. */
export function SingleDoseCard({ dose }: { dose: ScheduledDose }): ReactNode {
  const getDoseTitle = useDoseTitle();
  const isDue = dose.date <= useToday();
  const isNarrow = useIsNarrowLayout();
  const { menuButton, menuSheet } = useDoseMenu(dose);

  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <DueBadge dose={dose} />
          <Text role="heading" variant="heading" style={styles.title}>
            {getDoseTitle(dose)}
          </Text>
          <Row gap="sm" justify="space-between">
            <LastTakenCaption compoundId={dose.compoundId} hasSite />
            {isNarrow && <View style={styles.captionMenu}>{menuButton}</View>}
          </Row>
        </Column>
        {!isNarrow && <CompoundTile compoundId={dose.compoundId} size="large" />}
      </Row>
      <Row gap="sm">
        <Row fill wrap gap="sm">
          {isDue ? <DueDoseButtons dose={dose} /> : <NextDoseButtons dose={dose} />}
        </Row>
        {!isNarrow && menuButton}
      </Row>
      {menuSheet}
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
      <View style={styles.secondaryAction}>
        <Button variant="tinted" label={t('dose.skip')} onPress={() => skipDose(dose)} />
      </View>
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
      {isMovable && (
        <View style={styles.secondaryAction}>
          <Button variant="tinted" label={t('dose.move')} onPress={() => openMoveForm(dose)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: 2 },
  captionMenu: { marginBottom: -spacing.xs },
  mainAction: { flexGrow: 5, maxWidth: '100%' },
  secondaryAction: { flexGrow: 1, minWidth: 68, maxWidth: '100%' },
});
