import {
  deleteProtocol,
  endProtocol,
  listScheduleConflicts,
  type ProtocolSummary,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listRecords } from '../../db/recordRepository';
import { Button, IconButton, Row, useConfirmation, useIsNarrowLayout } from '../../design';
import { useRuntime } from '../../runtime';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';
import { StatusChangeSheet } from './StatusChangeSheet';

const CHARACTER_WIDTH = 9.5;
/** The icons and padding of three buttons, their gaps, and the page margins. */
const FIXED_WIDTH = 192;

interface ProtocolActionsProps {
  records: ScheduleRecords;
  summary: ProtocolSummary;
  onDeleted: () => void;
}

export function ProtocolActions({ records, summary, onDeleted }: ProtocolActionsProps): ReactNode {
  const { t } = useTranslation(['protocols', 'common']);
  const { store } = useRuntime();
  const requestConfirmation = useConfirmation();
  const saveChange = useSaveScheduleChange();
  const [openSheet, setOpenSheet] = useState<'pause' | 'resume' | null>(null);
  const { protocol, status } = summary;
  const labelText =
    t(status === 'paused' ? 'resume.action' : 'pause.action') +
    t('end.action') +
    t('common:delete');
  const isNarrow = useIsNarrowLayout(FIXED_WIDTH + labelText.length * CHARACTER_WIDTH);
  const isCompact = isNarrow && status !== 'ended';
  const hasConflict = listScheduleConflicts(records).some(
    ({ protocolCompound }) => protocolCompound.protocolId === protocol.id,
  );

  function confirmAction(action: 'end' | 'delete'): Promise<boolean> {
    return requestConfirmation({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
  }

  function requestResume(): void {
    if (!hasConflict) return setOpenSheet('resume');
    void requestConfirmation({
      title: t('conflict.blockedTitle'),
      message: t('conflict.blockedMessage'),
      confirmLabel: t('common:ok'),
      cancelLabel: null,
    });
  }

  async function requestEnd(): Promise<void> {
    if (!(await confirmAction('end'))) return;
    saveChange((latestRecords, context) => endProtocol(latestRecords, protocol.id, context), {
      message: t('end.done'),
    });
  }

  async function requestDeletion(): Promise<void> {
    if (!(await confirmAction('delete'))) return;
    const doseSkip = listRecords(store.database, 'doseSkip');
    const isDeleted = saveChange(
      (latestRecords) => deleteProtocol({ ...latestRecords, doseSkip }, protocol.id),
      {
        message: t('delete.done'),
      },
    );
    if (isDeleted) onDeleted();
  }

  // A change that syncs while a sheet is open can make its action unavailable, which closes it.
  const isSheetAvailable =
    openSheet === 'pause' ? status === 'active' : status === 'paused' && !hasConflict;

  const deleteAction = {
    icon: Trash,
    label: t('common:delete'),
    onPress: (): void => void requestDeletion(),
  };

  return (
    <Row wrap gap="sm">
      {status === 'active' && (
        <View style={styles.action}>
          <Button
            variant="tinted"
            icon={isCompact ? undefined : Pause}
            label={t('pause.action')}
            onPress={() => setOpenSheet('pause')}
          />
        </View>
      )}
      {status === 'paused' && (
        <View style={styles.action}>
          <Button
            icon={isCompact ? undefined : Play}
            label={t('resume.action')}
            onPress={requestResume}
          />
        </View>
      )}
      {status !== 'ended' && (
        <View style={styles.action}>
          <Button
            variant="neutral"
            icon={isCompact ? undefined : Flag}
            label={t('end.action')}
            onPress={() => void requestEnd()}
          />
        </View>
      )}
      {isCompact ? (
        <IconButton variant="destructive" {...deleteAction} />
      ) : (
        <View style={styles.action}>
          <Button variant="destructive" {...deleteAction} />
        </View>
      )}
      {openSheet !== null && isSheetAvailable && (
        <StatusChangeSheet
          action={openSheet}
          records={records}
          summary={summary}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
