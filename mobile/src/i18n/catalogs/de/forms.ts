import type { Catalog } from '../catalog';

export const forms: Catalog['forms'] = {
  errors: {
    numberRequired: 'Gib eine Zahl ein.',
    amountRequired: 'Gib eine Menge ein.',
    notANumber: 'Verwende Ziffern und höchstens ein Dezimalzeichen.',
    ambiguousNumber:
      'Diese Zahl ist mehrdeutig. Lass Tausenderzeichen weg und verwende „{{separator}}“ für Dezimalstellen.',
    amountRange: 'Gib mehr als 0 und höchstens {{max}} ein.',
    integerRange: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
    nameRequired: 'Gib einen Namen ein.',
    tooLong: 'Verwende höchstens {{max}} Zeichen.',
    futureTime: 'Wähle eine Zeit, die höchstens 1 Stunde in der Zukunft liegt.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  unitButton: 'Einheit, {{unit}}',
  equivalentMg: {
    label: 'Dieselbe Menge in mg',
    hint: 'Optional. Übernimm den Wert vom Etikett oder Rezept. Halflight berechnet ihn nie.',
  },
};
