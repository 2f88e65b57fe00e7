import type { Catalog } from '../catalog';

export const charts: Catalog['charts'] = {
  now: 'Adesso',
  adjustHint: 'Regola per ascoltare i valori precedenti o successivi.',
  laterValue: 'Valore successivo',
  earlierValue: 'Valore precedente',
};
