import type { Catalog } from '../catalog';

export const workouts: Catalog['workouts'] = {
  title: 'Trainings',
  add: 'Training eintragen',
  edit: 'Training bearbeiten',
  save: 'Training speichern',
  saved: 'Training gespeichert',
  delete: 'Training löschen',
  deleted: 'Training gelöscht',
  type: 'Art',
  typeRequired: 'Wähle eine Art oder gib eine eigene ein.',
  otherType: 'Andere',
  customType: 'Name des Trainings',
  minutes: 'Minuten',
  sets: 'Sätze (optional)',
  duration: '{{minutes}} Min.',
  setCount_one: '{{count}} Satz',
  setCount_other: '{{count}} Sätze',
  thisWeek: '{{minutes}} Min. diese Woche',
  noneThisWeek: 'Diese Woche keins',
  emptyTitle: 'Noch keine Trainings',
  emptyMessage:
    'Trage einen Spaziergang, Krafttraining oder etwas anderes ein. Es erscheint dann hier.',
  types: {
    strength: 'Kraft',
    walk: 'Gehen',
    run: 'Laufen',
    cycling: 'Radfahren',
    swim: 'Schwimmen',
    yoga: 'Yoga',
  },
};
