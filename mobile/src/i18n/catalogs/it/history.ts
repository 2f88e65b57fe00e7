import type { Catalog } from '../catalog';

export const history: Catalog['history'] = {
  title: 'Storico',
  filters: {
    compound: 'Sostanza',
    allCompounds: 'Tutte le sostanze',
    protocol: 'Protocollo',
    allProtocols: 'Tutti i protocolli',
    clear: 'Mostra tutte le dosi',
  },
  emptyTitle: 'Nessuna dose registrata',
  emptyMessage: 'Ogni dose che registri compare qui, a partire dalla più recente.',
  emptyFilterMessage: 'Nessuna dose corrisponde a questo filtro.',
};
