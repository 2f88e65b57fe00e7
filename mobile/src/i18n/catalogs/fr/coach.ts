import type { Catalog } from '../catalog';

export const coach: Catalog['coach'] = {
  title: 'Coach IA',
  disclaimer:
    'Des tendances dans votre journal, pas un avis médical. Parlez de votre traitement à votre médecin.',
  consent: {
    title: 'Avant de poser une question',
    message:
      'Pour répondre, Halflight envoie une partie de votre journal à un fournisseur tiers de modèles d’IA chaque fois que vous posez une question.',
    sent: {
      title: 'Ce qui est envoyé',
      description:
        'Votre question, les messages récents et jusqu’à {{maxCount}} doses, pesées, bilans et séances, avec leurs noms et leurs libellés.',
    },
    withheld: {
      title: 'Ce qui est exclu',
      description:
        'Votre nom, votre e-mail et les informations de votre compte. Vos notes aussi, sauf si vous les incluez.',
    },
    limits: {
      title: 'Il peut se tromper',
      description:
        'Le Coach décrit des tendances. Il ne vous dit pas quoi utiliser, en quelle quantité ni à quel moment.',
    },
    preview: 'Voir le détail de l’envoi',
    privacyPolicy: 'Politique de confidentialité',
    agree: 'Accepter et continuer',
    footnote: 'Vous pouvez retirer votre consentement dans Réglages.',
  },
  withdraw: {
    title: 'Retirer le consentement au Coach IA',
    description: 'Arrête le partage avec le fournisseur du modèle',
    confirmTitle: 'Retirer votre consentement ?',
    confirmMessage:
      'Plus rien n’est envoyé au fournisseur du modèle sans un nouvel accord de votre part. Votre conversation est conservée jusqu’à ce que vous l’effaciez.',
    confirm: 'Retirer le consentement',
    done: 'Consentement retiré',
  },
  clear: {
    title: 'Effacer la conversation avec le Coach',
    description_one: '{{count}} message',
    description_other: '{{count}} messages',
    confirmTitle: 'Effacer la conversation ?',
    confirmMessage:
      'Les messages sont supprimés de tous vos appareils. Votre journal ne change pas.',
    confirm: 'Effacer la conversation',
    done: 'Conversation effacée',
  },
  empty: {
    title: 'Une question sur votre journal ?',
    message:
      'Le Coach cherche des tendances et montre les entrées sur lesquelles repose chaque réponse.',
    noRecords:
      'Il n’y a pas encore d’entrée sur cette période. Notez d’abord une dose, une pesée ou un bilan.',
  },
  suggestions: {
    sideEffects: 'Quand ai-je des effets indésirables ?',
    weight: 'Comment mon poids a-t-il évolué ?',
    appetite: 'Comment a évolué mon appétit ?',
    doses: 'Ai-je manqué des doses ?',
  },
  contextSummary_one: '{{windowDays}} derniers jours · {{count}} entrée',
  contextSummary_other: '{{windowDays}} derniers jours · {{count}} entrées',
  truncatedSummary: '{{windowDays}} jours · {{sentCount}} dernières entrées',
  questionLabel: 'Question sur vos données',
  questionTooLong: 'Limitez votre question à {{maxLength}} caractères.',
  send: 'Envoyer',
  pending: 'Lecture de vos entrées',
  showEarlier: 'Messages précédents',
  refusalTitle: 'Une question pour votre médecin',
  uncertainty: {
    low: 'Incertitude : faible',
    medium: 'Incertitude : moyenne',
    high: 'Incertitude : élevée',
  },
  citations: {
    title: 'D’après ces entrées',
    none: 'Cette réponse ne repose sur aucune entrée.',
    showAll: 'Tout afficher ({{total}})',
    showFewer: 'Afficher moins',
    missing_one: '{{count}} entrée citée a été modifiée ou supprimée depuis.',
    missing_other: '{{count}} entrées citées ont été modifiées ou supprimées depuis.',
  },
  failures: {
    offline: {
      title: 'Connexion requise',
      message: 'Vous pourrez envoyer votre question une fois de retour en ligne.',
    },
    timeout: {
      title: 'Le Coach a mis trop de temps',
      message: 'Votre question est toujours là. Veuillez réessayer.',
    },
    declined: {
      title: 'Le Coach n’a pas pu répondre',
      message: 'Essayez de reformuler votre question.',
    },
    quotaExceeded: {
      title: 'Vous avez atteint la limite quotidienne',
      message:
        'Vous pouvez poser {{quota}} questions par jour. Le compteur est remis à zéro à {{time}}.',
    },
    notConfigured: {
      title: 'Le Coach n’est pas disponible',
      message: 'Il n’est pas encore configuré pour cette version de Halflight.',
    },
    proRequired: {
      title: 'Le Coach nécessite Halflight Pro',
      message: 'Votre abonnement n’est plus actif.',
    },
    failed: {
      title: 'Pas de réponse cette fois',
      message: 'Votre question est toujours là. Veuillez réessayer.',
    },
  },
  context: {
    title: 'Ce qui est envoyé',
    period: 'Période',
    notes: 'Inclure mes notes',
    notesDescription: 'Ce que vous avez écrit sur les doses et les bilans',
    explanation:
      'Tout ce qui suit est envoyé au fournisseur du modèle avec votre prochaine question, ainsi que les dates de la période et votre langue. Aucune information de compte n’est incluse.',
    truncatedTitle: '{{sentCount}} entrées sur {{totalCount}} sont envoyées',
    truncatedMessage:
      'Doses, pesées, bilans et séances se partagent la place, en commençant par les plus récents. Les plus anciens sont exclus.',
    messages: 'Messages récents',
    roles: { user: 'Vous', assistant: 'Coach' },
    records_one: '{{count}} entrée',
    records_other: '{{count}} entrées',
  },
  records: {
    title: '{{name}}, {{date}}',
    equivalent: 'Équivaut à {{amount}}',
    missed: 'Dose manquée',
    skipped: 'Dose sautée',
    weight: 'Poids',
    checkIn: 'Bilan',
    doseDay: 'Jour d’une dose',
    daysSinceDose_one: '{{count}} jour après une dose',
    daysSinceDose_other: '{{count}} jours après une dose',
    note: '« {{note}} »',
  },
};
