import type { Catalog } from '../catalog';

export const history: Catalog['history'] = {
  title: 'Historial',
  filters: {
    compound: 'Compuesto',
    allCompounds: 'Todos los compuestos',
    protocol: 'Protocolo',
    allProtocols: 'Todos los protocolos',
    clear: 'Ver todas las dosis',
  },
  emptyTitle: 'No hay dosis registradas',
  emptyMessage: 'Cada dosis que registres aparece aquí, empezando por la más reciente.',
  emptyFilterMessage: 'Ninguna dosis coincide con este filtro.',
};
