import type { Catalog } from '../catalog';

export const sync: Catalog['sync'] = {
  title: 'Synchronisation',
  status: {
    upToDate: {
      title: 'À jour',
      message:
        'Votre journal est enregistré dans votre compte. Connectez-vous sur un autre appareil pour l’y retrouver.',
    },
    syncing: {
      title: 'Synchronisation en cours',
      message:
        'Vous pouvez continuer à utiliser votre journal pendant son enregistrement dans votre compte.',
    },
    changesFailed: {
      title: 'Votre attention est requise',
      message:
        'Le serveur n’a pas tout accepté. Le reste de votre journal se synchronise normalement.',
    },
    offline: {
      title: 'Hors ligne',
      message:
        'Ce que vous notez est conservé sur ce téléphone. La synchronisation reprendra à votre retour en ligne.',
    },
    serverUnavailable: {
      title: 'Serveur injoignable',
      message: 'Ce que vous notez est conservé sur ce téléphone. Halflight continuera d’essayer.',
    },
    updateRequired: {
      title: 'Mettez Halflight à jour pour synchroniser',
      message:
        'Votre journal contient des entrées d’une version plus récente de l’app. Jusqu’à la mise à jour, ce que vous notez reste sur ce téléphone, et les modifications de vos autres appareils n’apparaissent pas ici.',
    },
    storageFull: {
      title: 'Le stockage de votre téléphone est plein',
      message:
        'Les modifications de vos autres appareils ne peuvent pas être enregistrées ici tant que vous ne libérez pas d’espace.',
    },
    unexpected: {
      title: 'La synchronisation n’a pas abouti',
      message: 'Ce que vous notez est conservé sur ce téléphone. Halflight continuera d’essayer.',
    },
  },
  lastSynced: 'Dernière synchro',
  neverSynced: 'Pas encore',
  waitingChanges: 'Modifications en attente',
  noWaitingChanges: 'Aucune',
  syncNow: 'Synchroniser',
  firstPull: {
    title: 'Récupération de votre journal',
    starting: 'Recherche d’entrées dans votre compte.',
    progress_one: '{{formattedCount}} entrée pour l’instant',
    progress_other: '{{formattedCount}} entrées pour l’instant',
    interruptedTitle: 'Votre journal n’est pas encore là',
    offline: 'Ce téléphone est hors ligne. Le téléchargement reprendra au retour de la connexion.',
    failed:
      'Le téléchargement n’a pas abouti. Votre compte est inchangé, et Halflight continuera d’essayer.',
    logDose: 'Noter une dose',
  },
  failed: {
    bannerTitle_one: '{{formattedCount}} modification non synchronisée',
    bannerTitle_other: '{{formattedCount}} modifications non synchronisées',
    bannerMessage_one: 'Elle n’est enregistrée que sur ce téléphone.',
    bannerMessage_other: 'Elles ne sont enregistrées que sur ce téléphone.',
    review: 'Vérifier',
    title: 'Seulement sur ce téléphone',
    accountFull:
      'Votre compte a atteint sa limite de {{limit}} entrées. Supprimez celles dont vous n’avez plus besoin, puis réessayez.',
    hidden_one: '{{formattedCount}} autre modification n’a pas été synchronisée.',
    hidden_other: '{{formattedCount}} autres modifications n’ont pas été synchronisées.',
    deleted: 'Suppression',
    retry: 'Réessayer',
    retryAll: 'Tout réessayer',
    discard: 'Abandonner',
    editLabel: 'Modifier : {{name}}',
    retryLabel: 'Réessayer : {{name}}',
    discardLabel: 'Abandonner : {{name}}',
    discardTitle: 'Abandonner cette modification ?',
    discardMessage:
      'La modification apportée à « {{name}} » est retirée de ce téléphone. Si votre compte contient une version antérieure, celle-ci reviendra à la prochaine synchronisation.',
    discardConfirm: 'Abandonner',
  },
  entities: {
    setting: 'Réglage',
    compound: 'Substance',
    protocol: 'Protocole',
    protocolStatusChange: 'Statut du protocole',
    protocolCompound: 'Substance d’un protocole',
    scheduleRevision: 'Planning',
    doseLog: 'Dose notée',
    doseSkip: 'Dose sautée',
    supply: 'Stylo ou flacon',
    weightEntry: 'Pesée',
    checkIn: 'Bilan',
    workout: 'Séance',
    coachMessage: 'Message du Coach',
  },
  settings: {
    weightUnit: 'Unité de poids',
    locale: 'Langue',
    analyticsOn: 'Partager les statistiques d’utilisation',
    heightCm: 'Taille',
    goalWeightKg: 'Poids cible',
    reminderDetailsOn: 'Détails dans les rappels',
    reminderFollowUpOn: 'Second rappel',
    coachConsentedAt: 'Partage avec le Coach',
    coachWindowDays: 'Période partagée avec le Coach',
    coachNotesOn: 'Notes partagées avec le Coach',
    coachContextChangedAt: 'Partage avec le Coach',
  },
};
