import type { LinkProposal } from '@halflight/core/schedule';
import type { EntryTime } from '../forms';
import type { EntryValues } from './doseFormValues';

/** The props shared by the components that edit one entry. */
export interface EntryProps {
  entry: EntryValues;
  link: LinkProposal;
  time: EntryTime;
  onChange: (entry: EntryValues) => void;
}
