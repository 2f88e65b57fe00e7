import type { Catalog } from '../catalog';

export const history: Catalog['history'] = {
  title: 'Verlauf',
  filters: {
    compound: 'Wirkstoff',
    allCompounds: 'Alle Wirkstoffe',
    protocol: 'Plan',
    allProtocols: 'Alle Pläne',
    clear: 'Alle Dosen anzeigen',
  },
  emptyTitle: 'Keine Dosis eingetragen',
  emptyMessage: 'Jede Dosis, die du einträgst, erscheint hier, die neueste zuerst.',
  emptyFilterMessage: 'Keine Dosis passt zu diesem Filter.',
};
