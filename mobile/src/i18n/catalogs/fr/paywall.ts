import type { Catalog } from '../catalog';

export const paywall: Catalog['paywall'] = {
  title: 'Halflight Pro',
  subtitle: 'Voyez ce qui a changé à chaque étape.',
  benefits: {
    stages: { title: 'Tendances par étape', description: 'Poids et sport, étape par étape' },
    summaries: { title: 'Observance et résumés', description: 'Chaque semaine sur une fiche' },
    coach: { title: 'Coach IA', description: 'Des réponses qui citent vos propres entrées' },
  },
  plans: {
    label: 'Formule',
    saving: '−{{percent}}',
    annual: {
      name: 'Annuelle',
      description: '{{monthlyPrice}} par mois, facturation annuelle',
      subscribe: 'S’abonner pour {{price}} par an',
    },
    monthly: {
      name: 'Mensuelle',
      description: 'Facturation mensuelle',
      subscribe: 'S’abonner pour {{price}} par mois',
    },
  },
  freeFeatures: 'Le journal, les rappels, les niveaux et l’export restent gratuits.',
  renewal: 'Se renouvelle jusqu’à résiliation dans la boutique.',
  restore: 'Restaurer les achats',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  activated: 'Halflight Pro est actif',
  checking: 'Vérification de votre abonnement',
  loadingPlans: 'Chargement des formules',
  offline: {
    title: 'Connexion requise',
    message:
      'Les fonctions Pro nécessitent Internet. Votre journal et vos rappels continuent de fonctionner hors ligne.',
  },
  plansFailed: {
    title: 'Impossible de charger les formules',
    message: 'La boutique n’a pas répondu.',
  },
  noPlans: {
    title: 'Les achats ne sont pas disponibles dans cette version',
    message: 'Si votre compte dispose déjà de Pro, vous pouvez le restaurer.',
  },
  expired: {
    title: 'Votre abonnement a pris fin le {{date}}',
    message: 'Tout ce que vous avez noté est toujours là.',
  },
  notices: {
    cancelled: { title: 'Achat annulé', message: 'Aucun montant n’a été débité.' },
    purchaseFailed: {
      title: 'L’achat n’a pas abouti',
      message: 'Veuillez réessayer. Si un montant a été débité, choisissez Restaurer les achats.',
    },
    nothingToRestore: {
      title: 'Rien à restaurer',
      message: 'Ce compte n’a aucun abonnement actif.',
    },
    restoreFailed: {
      title: 'Impossible de restaurer les achats',
      message: 'Vérifiez votre connexion et réessayez.',
    },
  },
  manage: {
    title: 'Gérer l’abonnement',
    plans: { annual: 'Formule annuelle', monthly: 'Formule mensuelle', none: 'Formule gratuite' },
    activeUntil: 'La période en cours prend fin le {{date}}.',
    included: 'Inclus dans Pro',
    seePlans: 'Voir les formules Pro',
    openStore: 'Modifier ou résilier',
    storeFailed: 'Impossible d’ouvrir la boutique. Cherchez Abonnements dans son app.',
    storeNote: 'Supprimer l’app ou votre compte ne résilie pas l’abonnement.',
  },
};
