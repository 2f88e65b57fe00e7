import type { Catalog } from '../catalog';

export const calendar: Catalog['calendar'] = {
  title: 'Kalender',
  view: 'Kalenderansicht',
  week: { name: 'Woche', previous: 'Vorherige Woche', next: 'Nächste Woche' },
  month: { name: 'Monat', previous: 'Vorheriger Monat', next: 'Nächster Monat' },
  goToToday: 'Zu heute',
  status: {
    taken: 'Gespritzt',
    missed: 'Verpasst',
    upcoming: 'Anstehend',
    skipped: 'Ausgelassen',
  },
  statusCount: {
    taken_one: '{{count}} Dosis gespritzt',
    taken_other: '{{count}} Dosen gespritzt',
    missed_one: '{{count}} Dosis verpasst',
    missed_other: '{{count}} Dosen verpasst',
    upcoming_one: '{{count}} Dosis steht an',
    upcoming_other: '{{count}} Dosen stehen an',
    skipped_one: '{{count}} Dosis ausgelassen',
    skipped_other: '{{count}} Dosen ausgelassen',
  },
  day: {
    empty: 'Keine Dosis an diesem Tag',
    add: 'Neu',
    addLabel: 'Dosis für {{date}} eintragen',
  },
  comingUp: 'Demnächst',
  restOfWeek: 'Außerdem diese Woche',
  entry: {
    unscheduled: 'Ungeplant',
    countsFor: 'Zählt für den {{date}}',
    log: 'Eintragen',
    logLabel: '{{dose}} eintragen',
  },
  actions: {
    log: 'Dosis eintragen',
    move: 'Diese und spätere Dosen verschieben',
    changeAmount: 'Menge ab dieser Dosis ändern',
    skip: 'Dosis auslassen',
    skipped: 'Dosis ausgelassen',
    unskip: 'Doch nicht auslassen',
    unskipped: 'Dosis gilt nicht mehr als ausgelassen',
    openProtocol: 'Plan öffnen',
  },
};
