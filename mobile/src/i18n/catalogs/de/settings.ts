import type { Catalog } from '../catalog';

export const settings: Catalog['settings'] = {
  title: 'Einstellungen',
  sections: {
    diary: 'Tagebuch',
    preferences: 'Allgemein',
    privacy: 'Datenschutz',
    data: 'Deine Daten',
    account: 'Konto',
  },
  reminders: { title: 'Erinnerungen', description: 'Wann und wie du erinnert wirst' },
  supplies: { description: 'Was übrig ist und wie lange es reicht' },
  sites: { description: 'Wann du welche zuletzt genutzt hast' },
  report: { description: 'Ein PDF für einen beliebigen Zeitraum' },
  export: { title: 'Export', description: 'Alle Einträge als CSV oder JSON' },
  import: { title: 'Import', description: 'Aus einer anderen App oder einer Tabelle' },
  weightUnit: { title: 'Gewichtseinheit', kg: 'Kilogramm', lb: 'Pfund (lb)' },
  language: { title: 'Sprache' },
  theme: { title: 'Darstellung', light: 'Hell', dark: 'Dunkel' },
  sameAsPhone: 'Wie im System',
  analytics: {
    title: 'Nutzungsstatistik teilen',
    description: 'Optional. Nie deine Dosen oder Notizen.',
  },
  about: {
    title: 'Über Halflight',
    version: 'Version {{version}}',
    summary:
      'Ein Tagebuch für deine eigenen Einträge. Kein Medizinprodukt und kein medizinischer Rat.',
    sources: 'Quellen der Halbwertszeiten',
    sourcesIntroduction:
      'Die geschätzten Spiegel beruhen auf diesen veröffentlichten Werten. Manche wurden anhand eines Zitats der Quelle geprüft, nicht anhand der Quelle selbst. Unter „Spiegel“ kannst du jeden Wert ersetzen.',
  },
};
