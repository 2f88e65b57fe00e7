import type { Catalog } from '../catalog';

export const compounds: Catalog['compounds'] = {
  unknown: 'Substance inconnue',
  picker: {
    title: 'Choisir une substance',
    search: 'Nom ou marque',
    placeholder: 'Chercher ou saisir un nom',
    yours: 'Dans votre journal',
    all: 'Liste des substances',
    useOwn: 'Ajouter « {{name}} »',
    useOwnDescription: 'Comme substance personnalisée',
    disclaimer:
      'Cette liste sert uniquement à nommer ce que vous utilisez. Ce n’est pas une recommandation.',
  },
  halfLife: {
    hours: 'Demi-vie',
    hoursSuffix: 'heures',
    source: 'Source de la demi-vie',
    sourcePlaceholder: 'Étiquette, notice ou étude',
    range: 'Saisissez entre {{min}} et {{max}} heures.',
    sourceRequired: 'Indiquez d’où vient cette demi-vie.',
    sourceOutdated: 'Cette source donne une autre demi-vie. Indiquez la source de votre valeur.',
  },
};
