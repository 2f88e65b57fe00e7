import type { Catalog } from '../catalog';

export const shell: Catalog['shell'] = {
  tabs: {
    index: 'Accueil',
    calendar: 'Calendrier',
    levels: 'Niveaux',
    'check-in': 'Bilan',
    insights: 'Tendances',
  },
  crash: {
    title: 'Une erreur s’est produite',
    message:
      'Cet écran n’a pas pu s’afficher. Tout ce que vous avez enregistré est toujours dans votre journal.',
  },
  startupFailure: {
    title: 'Impossible d’ouvrir votre journal',
    message:
      'Rien n’a été modifié ni effacé. Réessayez, et redémarrez votre téléphone si le problème persiste. Ne supprimez pas l’app : les modifications non synchronisées ne se trouvent que sur ce téléphone.',
    storageFullMessage:
      'Halflight a besoin d’un peu d’espace libre pour ouvrir votre journal. Rien n’a été modifié ni effacé. Libérez de l’espace, sans supprimer l’app, puis réessayez.',
  },
  notFound: {
    header: 'Introuvable',
    title: 'Cet élément n’est plus là',
    message: 'Il a peut-être été supprimé sur cet appareil ou sur un autre.',
    action: 'Aller à l’accueil',
  },
};
