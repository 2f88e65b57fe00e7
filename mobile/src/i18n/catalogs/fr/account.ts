import type { Catalog } from '../catalog';

export const account: Catalog['account'] = {
  signOut: {
    title: 'Se déconnecter',
    description: 'Retire votre journal de ce téléphone',
    syncing: 'Synchronisation de vos dernières modifications',
    confirmTitle: 'Se déconnecter sur ce téléphone ?',
    confirmMessage:
      'Votre journal est enregistré dans votre compte et vous le retrouverez à votre prochaine connexion. Les rappels s’arrêtent sur ce téléphone.',
    unsyncedTitle_one: '{{formattedCount}} modification serait perdue',
    unsyncedTitle_other: '{{formattedCount}} modifications seraient perdues',
    unsyncedMessage_one:
      'Elle n’est pas encore dans votre compte, et la déconnexion l’efface de ce téléphone. Pour la conserver, attendez sa synchronisation avant de vous déconnecter.',
    unsyncedMessage_other:
      'Elles ne sont pas encore dans votre compte, et la déconnexion les efface de ce téléphone. Pour les conserver, attendez leur synchronisation avant de vous déconnecter.',
    unsyncedConfirm: 'Se déconnecter quand même',
    cancel: 'Ne pas se déconnecter',
  },
  deletion: {
    title: 'Supprimer le compte',
    description: 'Efface votre journal partout',
    heading: 'Cette action est irréversible',
    message:
      'Vos protocoles, vos doses et toutes vos autres entrées sont effacés de votre compte et de ce téléphone. Vos autres appareils effacent leur copie à la prochaine synchronisation.',
    exportTitle: 'Exporter d’abord une copie',
    exportDescription: 'Toutes vos entrées, en CSV ou JSON',
    subscriptionTitle: 'Si vous avez un abonnement',
    subscriptionMessage:
      'Supprimer votre compte ne résilie pas Halflight Pro. L’abonnement continue tant que vous ne l’avez pas résilié dans la boutique où vous l’avez acheté.',
    fieldLabel: 'Saisissez {{word}} pour confirmer',
    fieldError: 'Saisissez {{word}} en majuscules.',
    submit: 'Supprimer mon compte',
    failureTitle: 'Le serveur n’a pas confirmé la suppression',
    failureMessage: 'Rien n’a été effacé sur ce téléphone. Vérifiez votre connexion et réessayez.',
    sessionExpired: 'Votre compte n’a pas été supprimé. Connectez-vous et réessayez.',
    done: 'Votre compte a été supprimé',
  },
};
