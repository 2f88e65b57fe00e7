import type { Catalog } from '../catalog';

export const weight: Catalog['weight'] = {
  title: 'Gewicht',
  add: 'Gewicht eintragen',
  edit: 'Gewicht bearbeiten',
  save: 'Gewicht speichern',
  saved: 'Gewicht gespeichert',
  delete: 'Gewicht löschen',
  deleted: 'Gewicht gelöscht',
  required: 'Gib dein Gewicht ein.',
  outOfRange: 'Gib {{min}} bis {{max}} {{unit}} ein.',
  shownAs:
    'Dein Tagebuch zeigt das als {{weight}}. Die Einheit kannst du in den Einstellungen ändern.',
  weightOnDate: '{{weight}} am {{date}}',
  previousEntry: 'Vorheriger Eintrag',
  changeSince: '{{change}} seit {{date}}',
  latest: 'Letztes Gewicht',
  allEntries: 'Alle Einträge',
  emptyTitle: 'Noch keine Gewichtswerte',
  emptyMessage: 'Trage dein Gewicht ein, wann du möchtest. Es erscheint dann hier im Diagramm.',
  noneInPeriod: 'Keine Gewichtswerte in diesem Zeitraum.',
  chartSummary: 'Gewichtsdiagramm (von {{first}} bis {{last}}).',
  period: {
    label: 'Zeitraum',
    fourWeeks: '4 Wo.',
    twelveWeeks: '12 Wo.',
    year: 'Jahr',
    all: 'Alle',
  },
};
