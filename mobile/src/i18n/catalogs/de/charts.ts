import type { Catalog } from '../catalog';

export const charts: Catalog['charts'] = {
  now: 'Jetzt',
  adjustHint: 'Anpassen, um frühere oder spätere Werte zu hören.',
  laterValue: 'Späterer Wert',
  earlierValue: 'Früherer Wert',
};
