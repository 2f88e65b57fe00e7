import type { DiarySnapshot, Entity, RecordWrite } from '../../records';
import type { Clock, Instant } from '../../time';
import type { RowError } from '../rowErrors';

export interface PlanContext {
  diary: DiarySnapshot;
  /** Returns when the user last edited or deleted a record. Undoing an import is not an edit. */
  findEditedAt: (entity: Entity, id: string) => Instant | null;
  createId: () => string;
  clock: Clock;
}

export interface ImportPlan {
  writes: RecordWrite[];
  /** Records that match another record. Written only on request. */
  duplicateWrites: RecordWrite[];
  /** Records of a backup that the user deleted after it was made. Written only on request. */
  deletedRecordWrites: RecordWrite[];
  /** Records of a backup that the diary already has with the same values. */
  unchangedCount: number;
  /** Records of a backup that the diary has in a newer version. */
  newerEditCount: number;
  /** Doses and weights in `writes` that were given DEFAULT_IMPORT_TIME. */
  defaultTimeCount: number;
  truncatedNoteCount: number;
  rowErrors: RowError[];
}

export type EntityPlan = Pick<ImportPlan, 'writes' | 'duplicateWrites' | 'defaultTimeCount'>;

export const EMPTY_PLAN: ImportPlan = {
  writes: [],
  duplicateWrites: [],
  deletedRecordWrites: [],
  unchangedCount: 0,
  newerEditCount: 0,
  defaultTimeCount: 0,
  truncatedNoteCount: 0,
  rowErrors: [],
};
