import type { Catalog } from '../catalog';

export const charts: Catalog['charts'] = {
  now: 'Maintenant',
  adjustHint: 'Ajustez pour entendre les valeurs précédentes ou suivantes.',
  laterValue: 'Valeur suivante',
  earlierValue: 'Valeur précédente',
};
