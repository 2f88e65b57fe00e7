import type { Catalog } from '../catalog';

export const dataExport: Catalog['dataExport'] = {
  title: 'Export',
  contents: {
    title: 'Dein ganzes Tagebuch',
    description: 'Mit Notizen, Zeitplänen und Einstellungen',
  },
  counts: {
    doseLog_one: 'Dosis',
    doseLog_other: 'Dosen',
    weightEntry_one: 'Gewicht',
    weightEntry_other: 'Gewichte',
    checkIn_one: 'Check-in',
    checkIn_other: 'Check-ins',
    protocol_one: 'Plan',
    protocol_other: 'Pläne',
    workout_one: 'Training',
    workout_other: 'Trainings',
    supply_one: 'Vorrat',
    supply_other: 'Vorräte',
  },
  countLabel: '{{value}} {{name}}',
  format: 'Format',
  json: {
    title: 'JSON-Backup',
    description: 'Eine Datei, aus der Halflight alles wiederherstellen kann',
    action: 'JSON exportieren',
  },
  csv: {
    title: 'CSV für Tabellen',
    description: 'Ein ZIP mit Tabellen für Excel, Numbers oder Google Tabellen',
    action: 'CSV exportieren',
  },
  busy: 'Datei wird erstellt',
  privacy:
    'Die Datei wird auf diesem Gerät erstellt und hat kein Passwort. Wer sie erhält, kann deine Gesundheitsdaten lesen.',
  firstPullPending:
    'Dein Tagebuch ist noch nicht ganz auf dieses Gerät geladen. Die Datei kann daher unvollständig sein.',
  failure: {
    title: 'Die Datei konnte nicht geteilt werden',
    message:
      'Dein Tagebuch ist unverändert. Prüfe, ob auf deinem Gerät Speicherplatz frei ist, und versuche es erneut.',
  },
};
