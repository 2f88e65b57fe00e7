import type { Catalog } from '../catalog';

export const weight: Catalog['weight'] = {
  title: 'Poids',
  add: 'Ajouter une pesée',
  edit: 'Modifier la pesée',
  save: 'Enregistrer',
  saved: 'Pesée enregistrée',
  delete: 'Supprimer la pesée',
  deleted: 'Pesée supprimée',
  required: 'Saisissez votre poids.',
  outOfRange: 'Saisissez entre {{min}} et {{max}} {{unit}}.',
  shownAs:
    'Votre journal affiche ce poids ainsi : {{weight}}. Vous pouvez changer d’unité dans Réglages.',
  weightOnDate: '{{weight}} le {{date}}',
  previousEntry: 'Pesée précédente',
  changeSince: '{{change}} depuis le {{date}}',
  latest: 'Dernier poids',
  allEntries: 'Toutes les pesées',
  emptyTitle: 'Pas encore de pesée',
  emptyMessage: 'Ajoutez une pesée quand vous le souhaitez : elle apparaîtra ici sur un graphique.',
  noneInPeriod: 'Aucune pesée sur cette période.',
  chartSummary: 'Graphique du poids (de {{first}} à {{last}}).',
  period: {
    label: 'Période',
    fourWeeks: '4 sem.',
    twelveWeeks: '12 sem.',
    year: '1 an',
    all: 'Tout',
  },
};
