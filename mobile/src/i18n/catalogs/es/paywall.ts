import type { Catalog } from '../catalog';

export const paywall: Catalog['paywall'] = {
  title: 'Halflight Pro',
  subtitle: 'Mira qué cambió en cada etapa.',
  benefits: {
    stages: {
      title: 'Análisis por etapa',
      description: 'Peso y actividad física, etapa por etapa',
    },
    summaries: {
      title: 'Adherencia y resúmenes',
      description: 'Cada semana en una tarjeta',
    },
    coach: {
      title: 'Coach de IA',
      description: 'Respuestas que citan tus propios registros',
    },
  },
  plans: {
    label: 'Plan',
    saving: 'Ahorra {{percent}}',
    annual: {
      name: 'Anual',
      description: '{{monthlyPrice}} al mes, con cobro anual',
      subscribe: 'Suscribirme por {{price}}/año',
    },
    monthly: {
      name: 'Mensual',
      description: 'Se cobra cada mes',
      subscribe: 'Suscribirme por {{price}}/mes',
    },
  },
  freeFeatures:
    'El registro, los recordatorios, los niveles y la exportación siguen siendo gratis.',
  renewal: 'Se renueva hasta que canceles en la tienda.',
  restore: 'Restaurar compras',
  terms: 'Términos',
  privacy: 'Privacidad',
  activated: 'Halflight Pro está activo',
  checking: 'Comprobando tu suscripción',
  loadingPlans: 'Cargando planes',
  offline: {
    title: 'Requiere conexión',
    message:
      'Las funciones Pro necesitan internet. Tu diario y tus recordatorios siguen funcionando sin conexión.',
  },
  plansFailed: {
    title: 'No se pudieron cargar los planes',
    message: 'La tienda no respondió.',
  },
  noPlans: {
    title: 'Las compras no están disponibles en esta versión',
    message: 'Si tu cuenta ya tiene Pro, puedes restaurarlo.',
  },
  expired: {
    title: 'Tu suscripción terminó el {{date}}',
    message: 'Todo lo que registraste sigue aquí.',
  },
  notices: {
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te cobró nada.',
    },
    purchaseFailed: {
      title: 'No se completó la compra',
      message: 'Inténtalo de nuevo. Si se te cobró, elige Restaurar compras.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message: 'Esta cuenta no tiene una suscripción activa.',
    },
    restoreFailed: {
      title: 'No se pudieron restaurar las compras',
      message: 'Revisa tu conexión e inténtalo de nuevo.',
    },
  },
  manage: {
    title: 'Gestionar suscripción',
    plans: {
      annual: 'Plan anual',
      monthly: 'Plan mensual',
      none: 'Plan gratuito',
    },
    activeUntil: 'El periodo actual termina el {{date}}.',
    included: 'Incluido en Pro',
    seePlans: 'Ver planes Pro',
    openStore: 'Cambiar o cancelar en la tienda',
    storeFailed: 'No se pudo abrir la tienda. Busca Suscripciones en su app.',
    storeNote: 'Eliminar la app o tu cuenta no cancela la suscripción.',
  },
};
