import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  header: {
    history: 'Storico',
    reminders: 'Promemoria',
    settings: 'Impostazioni',
  },
  empty: {
    title: 'Ancora nessun protocollo',
    message: 'Inserisci il piano che segui. Halflight lo usa per creare calendario e promemoria.',
    createProtocol: 'Crea protocollo',
    importTitle: 'Importa il tuo storico',
    importDescription: 'Da un’altra app o da un foglio di calcolo',
  },
  dose: {
    dueToday: 'Prevista oggi, {{time}}',
    dueSince: 'Era prevista alle {{time}}',
    dueSinceYesterday: 'Era prevista ieri alle {{time}}',
    next: 'Prossima dose',
    lastTaken: 'Ultima iniezione: {{date}}',
    lastTakenToday: 'Ultima iniezione: oggi, {{time}}',
    lastTakenYesterday: 'Ultima iniezione: ieri, {{time}}',
    neverTaken: 'Ancora nessuna dose registrata',
    log: 'Registra dose',
    logTogether_one: 'Registra {{count}} dose',
    logTogether_other: 'Registra {{count}} dosi',
    skip: 'Salta',
    move: 'Sposta',
    moreActions: 'Altre azioni per {{dose}}',
  },
  noSchedule: {
    title: 'Nessuna dose in programma',
    message: 'I tuoi protocolli sono in pausa, terminati o completati.',
  },
  missed: {
    review: 'Rivedi le dosi mancate',
    summary_one: '{{count}} dose negli ultimi {{duration}}',
    summary_other: '{{count}} dosi negli ultimi {{duration}}',
  },
  logUnscheduled: 'Registra dose non programmata',
  level: 'Livello di {{compound}}',
};
