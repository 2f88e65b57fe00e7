import type { Catalog } from '../catalog';

export const forms: Catalog['forms'] = {
  errors: {
    numberRequired: 'Saisissez un nombre.',
    amountRequired: 'Saisissez une quantité.',
    notANumber: 'Utilisez des chiffres et au plus un séparateur décimal.',
    ambiguousNumber:
      'Ce nombre peut se lire de deux façons. Ne mettez pas de séparateur de milliers et utilisez « {{separator}} » pour les décimales.',
    amountRange: 'Saisissez un nombre supérieur à 0, sans dépasser {{max}}.',
    integerRange: 'Saisissez un nombre entier entre {{min}} et {{max}}.',
    nameRequired: 'Saisissez un nom.',
    tooLong: 'Utilisez au maximum {{max}} caractères.',
    futureTime: 'Choisissez un moment situé au plus 1 heure dans le futur.',
  },
  discard: {
    title: 'Abandonner vos modifications ?',
    message: 'Ce que vous avez saisi ici n’a pas été enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  unitButton: 'Unité, {{unit}}',
  equivalentMg: {
    label: 'La même quantité en mg',
    hint: 'Facultatif. Recopiez-la depuis l’étiquette ou l’ordonnance. Halflight ne la calcule jamais.',
  },
};
