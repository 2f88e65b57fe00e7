import type { Catalog } from '../catalog';

export const dataExport: Catalog['dataExport'] = {
  title: 'Exporter',
  contents: {
    title: 'Tout votre journal',
    description: 'Avec notes, plannings et réglages',
  },
  counts: {
    doseLog_one: 'Dose',
    doseLog_other: 'Doses',
    weightEntry_one: 'Pesée',
    weightEntry_other: 'Pesées',
    checkIn_one: 'Bilan',
    checkIn_other: 'Bilans',
    protocol_one: 'Protocole',
    protocol_other: 'Protocoles',
    workout_one: 'Séance',
    workout_other: 'Séances',
    supply_one: 'Stock',
    supply_other: 'Stocks',
  },
  countLabel: '{{value}} {{name}}',
  format: 'Format',
  json: {
    title: 'Sauvegarde JSON',
    description: 'Un seul fichier que Halflight peut restaurer en entier',
    action: 'Exporter en JSON',
  },
  csv: {
    title: 'CSV pour tableurs',
    description: 'Un zip de tableaux pour Excel, Numbers ou Sheets',
    action: 'Exporter en CSV',
  },
  busy: 'Préparation du fichier',
  privacy:
    'Le fichier est créé sur ce téléphone, sans mot de passe. Toute personne qui l’obtient peut lire vos données de santé.',
  firstPullPending:
    'Votre journal n’est pas entièrement téléchargé sur ce téléphone. Le fichier peut donc être incomplet.',
  failure: {
    title: 'Impossible de partager le fichier',
    message:
      'Votre journal est inchangé. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
  },
};
