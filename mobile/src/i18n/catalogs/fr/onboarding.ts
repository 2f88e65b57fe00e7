import type { Catalog } from '../catalog';

export const onboarding: Catalog['onboarding'] = {
  tagline: 'Chaque dose, selon votre planning.',
  title: 'Avant de commencer',
  age: {
    title: 'J’ai 18 ans ou plus',
    description: 'Et j’utilise mes médicaments légalement.',
    required: 'Halflight est réservé aux adultes. Confirmez votre âge pour continuer.',
  },
  disclaimer: {
    title: 'Je comprends qu’il s’agit d’un journal',
    description: 'Ce n’est pas un dispositif médical et il ne donne aucun avis médical.',
    required: 'Acceptez l’avertissement pour continuer.',
  },
  continue: 'Continuer avec Google',
  footnote: 'Sans publicité. Exportez ou supprimez vos données à tout moment.',
  expired: {
    title: 'Veuillez vous reconnecter',
    message: 'Votre journal et les modifications non synchronisées sont toujours sur ce téléphone.',
  },
  failures: {
    cancelled: { title: 'Connexion annulée', message: 'Continuez quand vous le souhaitez.' },
    offline: {
      title: 'Pas de connexion Internet',
      message:
        'Internet est nécessaire pour vous connecter. Ensuite, votre journal fonctionne hors ligne.',
    },
    refused: {
      title: 'La connexion n’a pas été acceptée',
      message: 'Réessayez ou choisissez un autre compte Google.',
    },
    unavailable: {
      title: 'La connexion est indisponible pour le moment',
      message: 'Veuillez réessayer dans quelques minutes.',
    },
  },
  differentAccount: {
    title: 'Ce téléphone contient le journal d’un autre compte',
    message:
      'Connectez-vous avec le compte précédent pour l’ouvrir, ou effacez ce journal du téléphone pour continuer.',
    unsyncedMessage_one:
      'Il contient {{count}} modification non synchronisée, qui serait perdue. Connectez-vous avec le compte précédent pour la conserver, ou effacez ce journal du téléphone pour continuer.',
    unsyncedMessage_other:
      'Il contient {{count}} modifications non synchronisées, qui seraient perdues. Connectez-vous avec le compte précédent pour les conserver, ou effacez ce journal du téléphone pour continuer.',
    erase: 'Effacer et continuer',
    keep: 'Utiliser le compte précédent',
  },
};
