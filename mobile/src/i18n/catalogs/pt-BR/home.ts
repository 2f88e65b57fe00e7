import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  header: {
    history: 'Histórico',
    reminders: 'Lembretes',
    settings: 'Ajustes',
  },
  empty: {
    title: 'Nenhum protocolo ainda',
    message:
      'Informe o plano que você segue. Com ele, o Halflight monta seu calendário e seus lembretes.',
    createProtocol: 'Criar protocolo',
    importTitle: 'Traga seu histórico',
    importDescription: 'De outro app ou de uma planilha',
  },
  dose: {
    dueToday: 'Para hoje, {{time}}',
    dueSince: 'Pendente: {{time}}',
    dueSinceYesterday: 'Pendente: ontem, {{time}}',
    next: 'Próxima dose',
    lastTaken: 'Última aplicação: {{date}}',
    lastTakenToday: 'Última aplicação: hoje, {{time}}',
    lastTakenYesterday: 'Última aplicação: ontem, {{time}}',
    neverTaken: 'Ainda sem doses registradas',
    log: 'Registrar dose',
    logTogether_one: 'Registrar {{count}} dose',
    logTogether_other: 'Registrar {{count}} doses',
    skip: 'Pular',
    move: 'Mover',
    moreActions: 'Mais ações para {{dose}}',
  },
  noSchedule: {
    title: 'Nenhuma dose programada',
    message: 'Seus protocolos estão pausados, encerrados ou concluídos.',
  },
  missed: {
    review: 'Revisar doses perdidas',
    summary_one: '{{count}} dose nos últimos {{duration}}',
    summary_other: '{{count}} doses nos últimos {{duration}}',
  },
  logUnscheduled: 'Registrar dose não programada',
  level: 'Nível de {{compound}}',
};
