import type { Catalog } from '../catalog';

export const paywall: Catalog['paywall'] = {
  title: 'Halflight Pro',
  subtitle: 'Veja o que mudou em cada etapa.',
  benefits: {
    stages: {
      title: 'Análises por etapa',
      description: 'Peso e treinos, etapa por etapa',
    },
    summaries: {
      title: 'Adesão e resumos',
      description: 'Cada semana em um cartão',
    },
    coach: {
      title: 'Coach de IA',
      description: 'Respostas que citam seus próprios registros',
    },
  },
  plans: {
    label: 'Plano',
    saving: 'Poupe {{percent}}',
    annual: {
      name: 'Anual',
      description: '{{monthlyPrice}} por mês, com cobrança anual',
      subscribe: 'Assinar por {{price}} ao ano',
    },
    monthly: {
      name: 'Mensal',
      description: 'Cobrado todo mês',
      subscribe: 'Assinar por {{price}} ao mês',
    },
  },
  freeFeatures: 'Registros, lembretes, níveis e exportação continuam grátis.',
  renewal: 'Renova até você cancelar na loja.',
  restore: 'Restaurar compras',
  terms: 'Termos',
  privacy: 'Privacidade',
  activated: 'O Halflight Pro está ativo',
  checking: 'Verificando sua assinatura',
  loadingPlans: 'Carregando planos',
  offline: {
    title: 'Requer conexão',
    message:
      'Os recursos Pro precisam de internet. Seu diário e seus lembretes continuam funcionando sem ela.',
  },
  plansFailed: {
    title: 'Não foi possível carregar os planos',
    message: 'A loja não respondeu.',
  },
  noPlans: {
    title: 'As compras não estão disponíveis nesta versão',
    message: 'Se sua conta já tem o Pro, você pode restaurá-lo.',
  },
  expired: {
    title: 'Sua assinatura terminou em {{date}}',
    message: 'Tudo o que você registrou continua aqui.',
  },
  notices: {
    cancelled: {
      title: 'Compra cancelada',
      message: 'Nada foi cobrado.',
    },
    purchaseFailed: {
      title: 'A compra não foi concluída',
      message: 'Tente de novo. Se houve cobrança, escolha Restaurar compras.',
    },
    nothingToRestore: {
      title: 'Nada para restaurar',
      message: 'Esta conta não tem assinatura ativa.',
    },
    restoreFailed: {
      title: 'Não foi possível restaurar as compras',
      message: 'Verifique sua conexão e tente de novo.',
    },
  },
  manage: {
    title: 'Gerenciar assinatura',
    plans: {
      annual: 'Plano anual',
      monthly: 'Plano mensal',
      none: 'Plano gratuito',
    },
    activeUntil: 'O período atual termina em {{date}}.',
    included: 'Incluído no Pro',
    seePlans: 'Ver planos Pro',
    openStore: 'Alterar ou cancelar na loja',
    storeFailed: 'Não foi possível abrir a loja. Procure Assinaturas no app dela.',
    storeNote: 'Excluir o app ou sua conta não cancela a assinatura.',
  },
};
