import type { ReactNode } from 'react';
import { useEditedRecord } from '../entries/useEditedRecord';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { WeightFormScreen } from './WeightFormScreen';

export function EditWeightScreen(): ReactNode {
  const entry = useEditedRecord('weightEntry');
  return entry ? <WeightFormScreen entry={entry} /> : <NotFoundScreen />;
}
