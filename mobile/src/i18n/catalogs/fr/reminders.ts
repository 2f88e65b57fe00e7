import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  title: 'Rappels',
  next: { label: 'Prochain rappel', none: 'Aucun rappel prévu' },
  test: {
    send: 'Tester les notifications',
    sent: 'Test envoyé. S’il n’apparaît pas, vérifiez les modes Concentration et Ne pas déranger.',
    failed: 'Impossible d’envoyer le test. Veuillez réessayer.',
  },
  empty: {
    title: 'Pas encore de rappel',
    message: 'Créez un protocole, et Halflight vous rappellera chaque dose prévue.',
    action: 'Créer un protocole',
  },
  deviceOff: {
    title: 'Les rappels sont désactivés sur cet appareil',
    message: 'Les choix ci-dessous s’appliquent toujours à vos autres appareils.',
    action: 'Activer',
  },
  compound: {
    title: 'Substances',
    switchLabel: 'Rappel pour {{compound}} dans {{protocol}}',
    paused: 'En pause',
    leadTime: 'Combien de temps avant',
    leadTimeLabel: 'Combien de temps avant envoyer le rappel pour {{compound}} dans {{protocol}}',
    onTime: 'À l’heure',
    minutes: '{{minutes}} min',
    next: 'Prochain : {{dayAndTime}}',
    sharedNote:
      'Les doses prévues en même temps partagent un seul rappel, envoyé au plus tôt des moments choisis.',
  },
  options: {
    title: 'Options',
    device: {
      title: 'Rappels sur cet appareil',
      description: 'Sans effet sur les autres appareils.',
    },
    followUp: {
      title: 'Second rappel',
      description: 'Recevoir un nouveau rappel après {{duration}} si une dose n’est pas notée.',
    },
    details: {
      title: 'Afficher le détail des doses',
      description: 'Indique la substance et la quantité, y compris sur l’écran verrouillé.',
    },
  },
  problems: {
    permissionNeeded: {
      title: 'Les rappels nécessitent votre autorisation',
      message:
        'Cet appareil ne peut pas afficher vos rappels tant que vous n’autorisez pas les notifications.',
      action: 'Autoriser les notifications',
    },
    permissionDenied: {
      title: 'Impossible d’afficher les rappels',
      message:
        'Les notifications de Halflight sont désactivées dans les réglages de votre téléphone.',
      action: 'Ouvrir les réglages',
    },
    channelBlocked: {
      title: 'Impossible d’afficher les rappels',
      message:
        'La catégorie Rappels est désactivée dans les paramètres de notification de votre téléphone.',
      action: 'Ouvrir les paramètres',
    },
    schedulingFailed: {
      title: 'Impossible de mettre à jour les rappels',
      message: 'Certains peuvent manquer ou ne plus être à jour. Votre journal n’est pas concerné.',
      action: 'Réessayer',
    },
    inexactAlarms: {
      title: 'Les rappels peuvent arriver en retard',
      message:
        'Votre téléphone peut les retarder d’une heure ou plus tant que vous n’autorisez pas les alarmes et rappels.',
      action: 'Autoriser les alarmes',
    },
  },
  prompt: {
    title: 'Recevez vos rappels',
    reasonTitle: 'Sachez quand une dose est prévue',
    reason:
      'Halflight a besoin de votre autorisation pour envoyer des rappels. Votre téléphone va vous la demander.',
    privacyTitle: 'Discrets par défaut',
    privacy: 'Un rappel n’indique ni substance ni quantité, sauf si vous activez cette option.',
    continue: 'Continuer',
    notNow: 'Plus tard',
  },
  notification: {
    logAction: 'Noter la dose',
    snoozeAction: 'Rappel dans {{minutes}} min',
    detail: '{{compound}} {{amount}}',
    due: {
      title_one: 'Dose prévue à {{time}}',
      title_other: '{{count}} doses prévues à {{time}}',
      body_one: 'Ouvrez Halflight pour la noter.',
      body_other: 'Ouvrez Halflight pour les noter.',
    },
    followUp: {
      title_one: 'Votre dose de {{time}} n’est pas notée',
      title_other: '{{count}} doses prévues à {{time}} ne sont pas notées',
      body_one: 'Si vous l’avez déjà injectée, touchez pour la noter.',
      body_other: 'Si vous les avez déjà injectées, touchez pour les noter.',
    },
    planEnded: {
      title: 'La dernière étape d’un plan est achevée',
      body: 'Touchez pour voir quelles doses ne sont plus prévues.',
      detailedBody: 'Ce plan ne prévoit plus de dose pour {{compounds}}.',
    },
    limit: {
      title: 'Ouvrez Halflight pour garder vos rappels',
      body: 'C’est le dernier tant que vous n’ouvrez pas l’app.',
    },
    test: { title: 'Notification de test', body: 'Cet appareil peut afficher vos rappels.' },
  },
};
