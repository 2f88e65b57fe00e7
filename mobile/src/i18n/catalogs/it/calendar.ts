import type { Catalog } from '../catalog';

export const calendar: Catalog['calendar'] = {
  title: 'Calendario',
  view: 'Vista del calendario',
  week: { name: 'Settimana', previous: 'Settimana precedente', next: 'Settimana successiva' },
  month: { name: 'Mese', previous: 'Mese precedente', next: 'Mese successivo' },
  goToToday: 'Vai a oggi',
  status: {
    taken: 'Iniettata',
    missed: 'Mancata',
    upcoming: 'Prevista',
    skipped: 'Saltata',
  },
  statusCount: {
    taken_one: '{{count}} dose iniettata',
    taken_other: '{{count}} dosi iniettate',
    missed_one: '{{count}} dose mancata',
    missed_other: '{{count}} dosi mancate',
    upcoming_one: '{{count}} dose prevista',
    upcoming_other: '{{count}} dosi previste',
    skipped_one: '{{count}} dose saltata',
    skipped_other: '{{count}} dosi saltate',
  },
  day: {
    empty: 'Nessuna dose in questo giorno',
    add: 'Aggiungi',
    addLabel: 'Registra una dose per {{date}}',
  },
  comingUp: 'Prossime dosi',
  restOfWeek: 'Altre dosi della settimana',
  entry: {
    unscheduled: 'Non programmata',
    countsFor: 'Vale per il giorno {{date}}',
    log: 'Registra',
    logLabel: 'Registra {{dose}}',
  },
  actions: {
    log: 'Registra dose',
    move: 'Sposta questa dose e le successive',
    changeAmount: 'Cambia quantità da questa dose in poi',
    skip: 'Salta dose',
    skipped: 'Dose saltata',
    unskip: 'Non saltare più la dose',
    unskipped: 'La dose non risulta più saltata',
    openProtocol: 'Apri protocollo',
  },
};
