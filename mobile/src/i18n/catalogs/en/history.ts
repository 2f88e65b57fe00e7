export const history = {
  title: 'History',
  filters: {
    compound: 'Compound',
    allCompounds: 'All compounds',
    protocol: 'Protocol',
    allProtocols: 'All protocols',
    clear: 'Show all doses',
  },
  emptyTitle: 'No doses logged',
  emptyMessage: 'Each dose you log appears here, newest first.',
  emptyFilterMessage: 'No dose matches this filter.',
} as const;
