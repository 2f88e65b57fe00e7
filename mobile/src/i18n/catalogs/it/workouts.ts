import type { Catalog } from '../catalog';

export const workouts: Catalog['workouts'] = {
  title: 'Allenamenti',
  add: 'Aggiungi allenamento',
  edit: 'Modifica allenamento',
  save: 'Salva allenamento',
  saved: 'Allenamento salvato',
  delete: 'Elimina allenamento',
  deleted: 'Allenamento eliminato',
  type: 'Tipo',
  typeRequired: 'Scegli un tipo o scrivine uno tuo.',
  otherType: 'Altro',
  customType: 'Nome dell’allenamento',
  minutes: 'Minuti',
  sets: 'Serie (facoltative)',
  duration: '{{minutes}} min',
  setCount_one: '{{count}} serie',
  setCount_other: '{{count}} serie',
  thisWeek: '{{minutes}} min questa settimana',
  noneThisWeek: 'Nessuno questa settimana',
  emptyTitle: 'Ancora nessun allenamento',
  emptyMessage:
    'Aggiungi una camminata, una sessione in palestra o un’altra attività: comparirà qui.',
  types: {
    strength: 'Forza',
    walk: 'Camminata',
    run: 'Corsa',
    cycling: 'Bici',
    swim: 'Nuoto',
    yoga: 'Yoga',
  },
};
