import type { Catalog } from '../catalog';

export const protocols: Catalog['protocols'] = {
  list: {
    title: 'Protocolos',
    new: 'Novo',
    newLabel: 'Novo protocolo',
    inactiveTitle: 'Pausados e encerrados',
    pausedSince: 'Pausado em {{date}}',
    endedOn: 'Encerrado em {{date}}',
    compoundCount_one: '{{count}} composto',
    compoundCount_other: '{{count}} compostos',
  },
  status: {
    active: 'Ativo',
    paused: 'Pausado',
    ended: 'Encerrado',
    complete: 'Concluído',
  },
  detail: {
    edit: 'Editar protocolo',
    reminderOff: 'Lembrete desativado',
    reminderAtTime: 'Lembrete no horário da dose',
    reminderBefore: 'Lembrete {{duration}} antes',
    stageLabel: 'Etapa {{number}}',
    finishedStageLabel: 'Etapa {{number}}, concluída',
    repeats: 'Repete após a última etapa',
    nextDoses_one: 'Próxima dose',
    nextDoses_other: 'Próximas {{count}} doses',
    doses: 'Doses',
    history: 'Histórico',
    stageNotStarted: 'Não iniciada',
    stageStarts: 'Início da etapa {{number}}',
  },
  empty: {
    paused: {
      title: 'Sem doses durante a pausa',
      message:
        'Os lembretes estão desativados e nenhuma dose conta como perdida. Quando você retomar, as etapas continuam de onde pararam.',
    },
    ended: {
      title: 'Este protocolo foi encerrado',
      message: 'As doses passadas continuam no seu calendário e no histórico.',
    },
    active: {
      title: 'Este plano foi concluído',
      message:
        'A última etapa não tem mais doses. Se seu plano continua, edite-o e adicione uma etapa.',
    },
  },
  pause: {
    action: 'Pausar',
    title: 'Pausar este protocolo?',
    message:
      'As doses cujo horário ainda não chegou ficam em espera até você retomar. Os lembretes param, e elas não contam como perdidas.',
    previewTitle: '{{name}}, se você não pausar',
    confirm: 'Pausar protocolo',
    done: 'Protocolo pausado',
  },
  resume: {
    action: 'Retomar',
    title: 'Retomar este protocolo?',
    message:
      'As etapas continuam de onde pararam, com as quantidades que você informou. Confira se este ainda é seu plano.',
    confirm: 'Retomar protocolo',
    done: 'Protocolo retomado',
  },
  end: {
    action: 'Encerrar',
    title: 'Encerrar este protocolo?',
    message:
      'As doses e os lembretes param de vez, e não será possível retomá-lo. As doses passadas continuam no seu calendário e no histórico.',
    confirm: 'Encerrar protocolo',
    done: 'Protocolo encerrado',
  },
  delete: {
    title: 'Excluir este protocolo?',
    message:
      'A programação, os lembretes e as doses perdidas e puladas são removidos. As doses que você registrou continuam no histórico.',
    confirm: 'Excluir protocolo',
    done: 'Protocolo excluído',
  },
  move: {
    title: 'Mover dose',
    dueOn: 'Prevista: {{dateTime}}',
    newDate: 'Nova data',
    earlier: 'Um dia antes',
    later: 'Um dia depois',
    hint: 'Todas as doses e etapas seguintes são movidas pelo mesmo número de dias.',
    dateRequired: 'Escolha outra data.',
    dateRange: 'Escolha uma data dentro do intervalo ({{startDate}} a {{endDate}}).',
    submit: 'Mover doses',
    done: 'Doses movidas',
    unavailableTitle: 'Esta dose não pode ser movida',
    unavailableMessage:
      'Você pode mover a próxima dose pendente de uma programação que se repete a cada certo número de dias, se ela for a primeira do dia. Para outras alterações, edite o protocolo.',
  },
  changeAmount: {
    title: 'Alterar quantidade',
    current: 'Quantidade prevista para {{date}}: {{amount}}',
    newAmount: 'Nova quantidade',
    hint: 'Vale para esta etapa a partir desta dose. As doses anteriores não mudam.',
    submit: 'Salvar quantidade',
    done: 'Quantidade alterada',
    unavailableTitle: 'A quantidade não pode ser alterada a partir desta dose',
    unavailableMessage: 'Escolha sua próxima dose pendente ou edite as etapas do protocolo.',
  },
  openProtocol: 'Abrir protocolo',
  currentTitle: 'No plano atual',
  previewTitle: 'Após esta alteração',
  conflict: {
    title: 'Qual programação de {{compound}} é a certa?',
    message:
      'O protocolo “{{protocol}}” foi alterado em mais de um dispositivo. Nenhuma quantidade é preenchida até você escolher.',
    version: 'Salva: {{dateTime}}',
    nextDose: 'Próxima: {{amount}} · {{dateTime}}',
    removed: 'Removido do protocolo',
    choiceRequired: 'Escolha uma programação.',
    confirm: 'Usar esta programação',
    done: 'Programação confirmada',
    blockedTitle: 'Primeiro escolha uma programação',
    blockedMessage:
      'Este protocolo foi alterado em mais de um dispositivo. Escolha a programação certa antes de alterá-lo de novo.',
  },
};
