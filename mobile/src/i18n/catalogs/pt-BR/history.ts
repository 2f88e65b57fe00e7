import type { Catalog } from '../catalog';

export const history: Catalog['history'] = {
  title: 'Histórico',
  filters: {
    compound: 'Composto',
    allCompounds: 'Todos os compostos',
    protocol: 'Protocolo',
    allProtocols: 'Todos os protocolos',
    clear: 'Ver todas as doses',
  },
  emptyTitle: 'Nenhuma dose registrada',
  emptyMessage: 'Cada dose que você registra aparece aqui, começando pela mais recente.',
  emptyFilterMessage: 'Nenhuma dose corresponde a este filtro.',
};
