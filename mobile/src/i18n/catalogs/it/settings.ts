import type { Catalog } from '../catalog';

export const settings: Catalog['settings'] = {
  title: 'Impostazioni',
  sections: {
    diary: 'Diario',
    preferences: 'Preferenze',
    privacy: 'Privacy',
    data: 'I tuoi dati',
    account: 'Account',
  },
  reminders: { title: 'Promemoria', description: 'Quando e come riceverli' },
  supplies: { description: 'Quanto resta e quando finisce' },
  sites: { description: 'Quando hai usato ciascuna l’ultima volta' },
  report: { description: 'Un PDF di qualsiasi periodo' },
  export: { title: 'Esporta', description: 'Tutte le tue voci, in CSV o JSON' },
  import: { title: 'Importa', description: 'Da un’altra app o da un foglio di calcolo' },
  weightUnit: { title: 'Unità di peso', kg: 'Chilogrammi', lb: 'Libbre' },
  language: { title: 'Lingua' },
  theme: { title: 'Aspetto', light: 'Chiaro', dark: 'Scuro' },
  sameAsPhone: 'Sistema',
  analytics: {
    title: 'Condividi statistiche d’uso',
    description: 'Facoltativo. Mai le tue dosi o le tue note.',
  },
  about: {
    title: 'Informazioni su Halflight',
    version: 'Versione {{version}}',
    summary: 'Un diario per uso personale. Non è un dispositivo medico e non dà consigli medici.',
    sources: 'Fonti delle emivite',
    sourcesIntroduction:
      'Le stime dei livelli partono da questi valori pubblicati. Alcuni sono stati verificati su una citazione della fonte, non sulla fonte stessa. Puoi sostituire ciascuno di essi in Livelli.',
  },
};
