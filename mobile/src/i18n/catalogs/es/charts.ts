import type { Catalog } from '../catalog';

export const charts: Catalog['charts'] = {
  now: 'Ahora',
  adjustHint: 'Ajusta para oír valores anteriores o posteriores.',
  laterValue: 'Valor posterior',
  earlierValue: 'Valor anterior',
};
