import type { Entity, StoredRecord } from '@halflight/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecordQuery } from '../../runtime';

/**
 * Returns the record that the route's `id` names, as it was when the screen opened, so that a
 * deletion does not replace an open form.
 */
export function useEditedRecord<E extends Entity>(entity: E): StoredRecord<E> | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [record] = useState(useRecordQuery(entity, id));
  return record;
}
