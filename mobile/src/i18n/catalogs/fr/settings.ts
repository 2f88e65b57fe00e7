import type { Catalog } from '../catalog';

export const settings: Catalog['settings'] = {
  title: 'Réglages',
  sections: {
    diary: 'Journal',
    preferences: 'Préférences',
    privacy: 'Confidentialité',
    data: 'Vos données',
    account: 'Compte',
  },
  reminders: { title: 'Rappels', description: 'Quand et comment les recevoir' },
  supplies: { description: 'Ce qu’il reste, et jusqu’à quand' },
  sites: { description: 'La dernière utilisation de chacun' },
  report: { description: 'Un PDF de la période de votre choix' },
  export: { title: 'Exporter', description: 'Toutes vos entrées, en CSV ou JSON' },
  import: { title: 'Importer', description: 'Depuis une autre app ou un tableur' },
  weightUnit: { title: 'Unité de poids', kg: 'Kilogrammes', lb: 'Livres' },
  language: { title: 'Langue' },
  theme: { title: 'Apparence', light: 'Claire', dark: 'Sombre' },
  sameAsPhone: 'Système',
  analytics: {
    title: 'Partager les statistiques d’utilisation',
    description: 'Facultatif. Jamais vos doses ni vos notes.',
  },
  about: {
    title: 'À propos de Halflight',
    version: 'Version {{version}}',
    summary:
      'Un journal pour votre suivi personnel. Ce n’est ni un dispositif médical ni un avis médical.',
    sources: 'Sources des demi-vies',
    sourcesIntroduction:
      'Les niveaux estimés reposent sur ces valeurs publiées. Certaines ont été vérifiées d’après une citation de la source, et non la source elle-même. Vous pouvez remplacer chacune d’elles dans Niveaux.',
  },
};
