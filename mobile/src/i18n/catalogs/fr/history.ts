import type { Catalog } from '../catalog';

export const history: Catalog['history'] = {
  title: 'Historique',
  filters: {
    compound: 'Substance',
    allCompounds: 'Toutes les substances',
    protocol: 'Protocole',
    allProtocols: 'Tous les protocoles',
    clear: 'Voir toutes les doses',
  },
  emptyTitle: 'Aucune dose notée',
  emptyMessage: 'Chaque dose notée apparaît ici, de la plus récente à la plus ancienne.',
  emptyFilterMessage: 'Aucune dose ne correspond à ce filtre.',
};
