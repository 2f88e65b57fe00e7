import type { Catalog } from '../catalog';

export const compounds: Catalog['compounds'] = {
  unknown: 'Unbekannter Wirkstoff',
  picker: {
    title: 'Wirkstoff wählen',
    search: 'Name oder Marke',
    placeholder: 'Suchen oder selbst eingeben',
    yours: 'In deinem Tagebuch',
    all: 'Wirkstoffliste',
    useOwn: '„{{name}}“ übernehmen',
    useOwnDescription: 'Als eigenen Wirkstoff hinzufügen',
    disclaimer:
      'Diese Liste hilft dir nur zu benennen, was du anwendest. Sie ist keine Empfehlung.',
  },
  halfLife: {
    hours: 'Halbwertszeit',
    hoursSuffix: 'Stunden',
    source: 'Quelle der Halbwertszeit',
    sourcePlaceholder: 'Etikett, Beipackzettel, Studie',
    range: 'Gib {{min}} bis {{max}} Stunden ein.',
    sourceRequired: 'Gib an, woher diese Halbwertszeit stammt.',
    sourceOutdated: 'Diese Quelle nennt eine andere Halbwertszeit. Gib die Quelle deines Werts an.',
  },
};
