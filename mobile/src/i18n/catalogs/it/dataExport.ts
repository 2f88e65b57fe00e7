import type { Catalog } from '../catalog';

export const dataExport: Catalog['dataExport'] = {
  title: 'Esporta',
  contents: {
    title: 'Tutto il tuo diario',
    description: 'Con note, programmi e impostazioni',
  },
  counts: {
    doseLog_one: 'Dose',
    doseLog_other: 'Dosi',
    weightEntry_one: 'Pesata',
    weightEntry_other: 'Pesate',
    checkIn_one: 'Check-in',
    checkIn_other: 'Check-in',
    protocol_one: 'Protocollo',
    protocol_other: 'Protocolli',
    workout_one: 'Allenamento',
    workout_other: 'Allenamenti',
    supply_one: 'Scorta',
    supply_other: 'Scorte',
  },
  countLabel: '{{value}} {{name}}',
  format: 'Formato',
  json: {
    title: 'Backup JSON',
    description: 'Un unico file che Halflight può ripristinare per intero',
    action: 'Esporta JSON',
  },
  csv: {
    title: 'CSV per fogli di calcolo',
    description: 'Uno zip di tabelle per Excel, Numbers o Fogli',
    action: 'Esporta CSV',
  },
  busy: 'Preparazione del file',
  privacy:
    'Il file viene creato su questo telefono e non ha password. Chiunque lo ottenga può leggere i tuoi dati sanitari.',
  firstPullPending:
    'Il diario non è ancora stato scaricato del tutto su questo telefono, quindi il file potrebbe essere incompleto.',
  failure: {
    title: 'Impossibile condividere il file',
    message:
      'Il diario non è cambiato. Controlla che ci sia spazio libero sul telefono, poi riprova.',
  },
};
