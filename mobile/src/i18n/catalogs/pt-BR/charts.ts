import type { Catalog } from '../catalog';

export const charts: Catalog['charts'] = {
  now: 'Agora',
  adjustHint: 'Ajuste para ouvir valores anteriores ou posteriores.',
  laterValue: 'Valor posterior',
  earlierValue: 'Valor anterior',
};
