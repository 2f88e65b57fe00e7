import type { Catalog } from '../catalog';

export const workouts: Catalog['workouts'] = {
  title: 'Séances de sport',
  add: 'Ajouter une séance',
  edit: 'Modifier la séance',
  save: 'Enregistrer',
  saved: 'Séance enregistrée',
  delete: 'Supprimer la séance',
  deleted: 'Séance supprimée',
  type: 'Type',
  typeRequired: 'Choisissez un type ou saisissez le vôtre.',
  otherType: 'Autre',
  customType: 'Nom de la séance',
  minutes: 'Minutes',
  sets: 'Séries (facultatif)',
  duration: '{{minutes}} min',
  setCount_one: '{{count}} série',
  setCount_other: '{{count}} séries',
  thisWeek: '{{minutes}} min cette semaine',
  noneThisWeek: 'Aucune cette semaine',
  emptyTitle: 'Pas encore de séance',
  emptyMessage:
    'Ajoutez une marche, une séance en salle ou toute autre activité : elle apparaîtra ici.',
  types: {
    strength: 'Musculation',
    walk: 'Marche',
    run: 'Course',
    cycling: 'Vélo',
    swim: 'Natation',
    yoga: 'Yoga',
  },
};
