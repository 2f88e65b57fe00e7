import type { Catalog } from '../catalog';

export const compounds: Catalog['compounds'] = {
  unknown: 'Sostanza sconosciuta',
  picker: {
    title: 'Scegli una sostanza',
    search: 'Nome o marchio',
    placeholder: 'Cerca o scrivi un nome',
    yours: 'Nel tuo diario',
    all: 'Elenco delle sostanze',
    useOwn: 'Aggiungi “{{name}}”',
    useOwnDescription: 'Come sostanza personalizzata',
    disclaimer: 'Questo elenco serve solo a dare un nome a ciò che usi. Non è una raccomandazione.',
  },
  halfLife: {
    hours: 'Emivita',
    hoursSuffix: 'ore',
    source: 'Fonte dell’emivita',
    sourcePlaceholder: 'Etichetta, foglietto o studio',
    range: 'Inserisci da {{min}} a {{max}} ore.',
    sourceRequired: 'Indica da dove proviene questa emivita.',
    sourceOutdated: 'Questa fonte indica un’emivita diversa. Inserisci la fonte del tuo valore.',
  },
};
