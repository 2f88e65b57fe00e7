import type { Catalog } from '../catalog';

export const sync: Catalog['sync'] = {
  title: 'Sincronização',
  status: {
    upToDate: {
      title: 'Em dia',
      message: 'Seu diário está salvo na sua conta. Entre em outro dispositivo para vê-lo por lá.',
    },
    syncing: {
      title: 'Sincronizando',
      message: 'Você pode continuar usando seu diário enquanto ele é salvo na sua conta.',
    },
    changesFailed: {
      title: 'Requer sua atenção',
      message: 'O servidor não aceitou tudo. O restante do diário é sincronizado normalmente.',
    },
    offline: {
      title: 'Sem conexão',
      message:
        'O que você registra fica neste celular. A sincronização continua quando a conexão voltar.',
    },
    serverUnavailable: {
      title: 'Servidor indisponível',
      message: 'O que você registra fica neste celular. O Halflight continuará tentando.',
    },
    updateRequired: {
      title: 'Atualize o Halflight para sincronizar',
      message:
        'Seu diário tem registros de uma versão mais recente do app. Até você atualizar, o que registrar fica neste celular, e as alterações dos outros dispositivos não aparecem aqui.',
    },
    storageFull: {
      title: 'Seu celular está sem espaço',
      message:
        'As alterações dos seus outros dispositivos não podem ser salvas aqui até você liberar espaço.',
    },
    unexpected: {
      title: 'A sincronização não terminou',
      message: 'O que você registra fica neste celular. O Halflight continuará tentando.',
    },
  },
  lastSynced: 'Última sincronização',
  neverSynced: 'Ainda não',
  waitingChanges: 'Alterações na fila',
  noWaitingChanges: 'Nenhuma',
  syncNow: 'Sincronizar agora',
  firstPull: {
    title: 'Baixando seu diário',
    starting: 'Procurando registros na sua conta.',
    progress_one: '{{formattedCount}} registro até agora',
    progress_other: '{{formattedCount}} registros até agora',
    interruptedTitle: 'Seu diário ainda não está aqui',
    offline: 'Este celular está sem conexão. O download continua quando você se reconectar.',
    failed: 'O download não terminou. Sua conta não mudou, e o Halflight continuará tentando.',
    logDose: 'Registrar dose',
  },
  failed: {
    bannerTitle_one: '{{formattedCount}} alteração não foi sincronizada',
    bannerTitle_other: '{{formattedCount}} alterações não foram sincronizadas',
    bannerMessage_one: 'Ela está salva apenas neste celular.',
    bannerMessage_other: 'Elas estão salvas apenas neste celular.',
    review: 'Revisar',
    title: 'Apenas neste celular',
    accountFull:
      'Sua conta atingiu o limite de {{limit}} registros. Exclua alguns de que não precisa mais e tente de novo.',
    hidden_one: 'Mais {{formattedCount}} alteração não foi sincronizada.',
    hidden_other: 'Mais {{formattedCount}} alterações não foram sincronizadas.',
    deleted: 'Registro excluído',
    retry: 'Reenviar',
    retryAll: 'Reenviar tudo',
    discard: 'Descartar',
    editLabel: 'Editar {{name}}',
    retryLabel: 'Reenviar {{name}}',
    discardLabel: 'Descartar {{name}}',
    discardTitle: 'Descartar esta alteração?',
    discardMessage:
      'Sua alteração em “{{name}}” é removida deste celular. Se sua conta tiver uma versão anterior, ela volta na próxima sincronização.',
    discardConfirm: 'Descartar alteração',
  },
  entities: {
    setting: 'Ajuste',
    compound: 'Composto',
    protocol: 'Protocolo',
    protocolStatusChange: 'Status do protocolo',
    protocolCompound: 'Composto de um protocolo',
    scheduleRevision: 'Programação',
    doseLog: 'Dose registrada',
    doseSkip: 'Dose pulada',
    supply: 'Caneta ou frasco',
    weightEntry: 'Peso',
    checkIn: 'Check-in',
    workout: 'Treino',
    coachMessage: 'Mensagem do Coach',
  },
  settings: {
    weightUnit: 'Unidade de peso',
    locale: 'Idioma',
    analyticsOn: 'Compartilhar estatísticas de uso',
    heightCm: 'Altura',
    goalWeightKg: 'Meta de peso',
    reminderDetailsOn: 'Detalhes nos lembretes',
    reminderFollowUpOn: 'Segundo lembrete',
    coachConsentedAt: 'Compartilhamento com o Coach',
    coachWindowDays: 'Período compartilhado com o Coach',
    coachNotesOn: 'Notas compartilhadas com o Coach',
    coachContextChangedAt: 'Compartilhamento com o Coach',
  },
};
