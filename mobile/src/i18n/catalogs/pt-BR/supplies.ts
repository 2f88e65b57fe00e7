import type { Catalog } from '../catalog';

export const supplies: Catalog['supplies'] = {
  title: 'Estoque',
  add: 'Nova caneta ou frasco',
  addShort: 'Adicionar',
  addFor: 'Adicionar caneta ou frasco de {{compound}}',
  kinds: {
    pen: 'Caneta',
    singleUsePen: 'Caneta dose única',
    vial: 'Frasco',
  },
  names: {
    pen: 'Caneta, {{amount}} no total',
    singleUsePen: 'Caneta dose única de {{amount}}',
    vial: 'Frasco de {{amount}}',
  },
  status: {
    unopened: 'Lacrado',
    open: 'Em uso',
    finished: 'Finalizado',
  },
  unopenedCount_one: '{{count}} lacrado',
  unopenedCount_other: '{{count}} lacrados',
  pastDiscardCount_one: 'Após a data de descarte',
  pastDiscardCount_other: '{{count}} após a data de descarte',
  amountLeft: 'Restante: {{amount}}',
  nothingLeft: 'Não resta nada para usar',
  openedOn: 'Abertura: {{date}}',
  discardOn: 'Descarte: {{date}}',
  finishedOn: 'Acabou em {{date}}',
  lot: 'Lote {{lotNumber}}',
  empty: {
    title: 'Saiba quando vai acabar',
    message:
      'Adicione suas canetas e frascos. Cada dose registrada é descontada, e o Halflight avisa duas semanas antes de acabarem.',
  },
  finished: {
    title: 'Finalizados',
    count_one: '{{count}} caneta ou frasco',
    count_other: '{{count}} canetas e frascos',
    emptyTitle: 'Nada finalizado ainda',
    emptyMessage:
      'Canetas e frascos vêm para cá quando ficam vazios ou você os marca como finalizados.',
  },
  forecast: {
    dosesLeft: 'Doses restantes',
    runsOut: 'Acaba em',
    low: 'Acabando',
    insufficient: 'Insuficiente',
    asScheduled: 'Pelo plano',
    doseCount_one: '{{count}} dose restante',
    doseCount_other: '{{count}} doses restantes',
    runsOutOn: 'Acaba em {{date}}',
    covered_one: 'Suficiente para {{count}} dose programada nos próximos {{months}} meses.',
    covered_other: 'Suficiente para as {{count}} doses programadas nos próximos {{months}} meses.',
    unscheduled: 'Não há doses programadas, então não há previsão de quando acaba.',
    conflict:
      'Este plano foi alterado em dois dispositivos. Você pode escolher o plano certo em Início.',
    uncounted: 'Não é possível contar as doses restantes',
    unitMismatch:
      'Seu plano está em {{doseUnit}}, e um item do estoque está em {{supplyUnit}}. O Halflight não faz essa conversão.',
    equivalentMgMissing:
      'Seu plano está em {{doseUnit}}, e um item do estoque está em {{supplyUnit}}. Se o rótulo ou sua receita indicar a dose em mg, informe esse valor no plano.',
    explanation:
      'O cálculo usa as doses que você registrou e a programação que informou. A data em que acaba é a da primeira dose programada que seu estoque não cobre.',
  },
  notices: {
    lowTitle: '{{compound}} está acabando',
    low_one: 'Resta {{count}} dose. Para a dose de {{date}}, não há o suficiente.',
    low_other: 'Restam {{count}} doses. Para a dose de {{date}}, não há o suficiente.',
    outTitle: 'Sem {{compound}} para sua próxima dose',
    out: 'A dose de {{date}} não é coberta por nenhum item do seu estoque.',
    discardTitle: '{{compound}} chegou à data de descarte',
    discard_one: 'Você definiu {{date}} como data de descarte de {{count}} caneta ou frasco.',
    discard_other: 'Você definiu {{date}} como data de descarte de {{count}} canetas ou frascos.',
    viewSupplies: 'Ver estoque',
    viewSupply: 'Ver item',
  },
  labelCheck: {
    title: 'Compare seu plano com o rótulo',
    message:
      'Este frasco é novo, e seu plano de {{compound}} está em {{unit}}. Se a concentração do frasco não for a mesma de antes, o mesmo volume é uma dose diferente. Em caso de dúvida, consulte seu farmacêutico ou quem fez a prescrição.',
    viewPlan: 'Ver plano',
    dismiss: 'Já conferi',
  },
  detail: {
    remaining: 'Restante de um total de {{amount}}',
    edit: 'Editar item',
    open: 'Marcar como aberto',
    opened: 'Marcado como aberto',
    finish: 'Marcar como finalizado',
    markedFinished: 'Marcado como finalizado',
    restore: 'Marcar como não finalizado',
    restored: 'Marcado como não finalizado',
    delete: 'Excluir item',
    deleted: 'Item excluído. Suas doses foram mantidas.',
    logs: 'Doses deste item',
    noLogs: 'Nenhuma dose ainda. Elas aparecem aqui conforme você as registra.',
    showMore: 'Ver mais',
    overdrawn: 'As doses abaixo somam mais que o total que você informou.',
    uncounted_one: '{{count}} dose não é descontada porque não foi registrada em {{unit}}.',
    uncounted_other:
      '{{count}} doses não são descontadas porque não foram registradas em {{unit}}.',
    pastDiscardDate:
      'Este item não conta mais nas suas doses restantes. Marque-o como finalizado para remover o aviso em Início.',
  },
  form: {
    addTitle: 'Adicionar item',
    compound: 'Composto',
    compoundRequired: 'Escolha um composto.',
    kind: 'Tipo',
    kindHints: {
      pen: 'Contém várias doses.',
      singleUsePen:
        'Contém uma dose. Conta como usada quando você registra uma dose da mesma quantidade.',
      vial: 'Contém doses que você retira com uma seringa.',
    },
    totalAmount: 'Total por caneta ou frasco',
    totalAmountHint: 'Copie o total do rótulo, não a quantidade por dose nem por mL.',
    count: 'Quantos itens',
    openedDate: 'Abertura',
    openedDateHint_one:
      'Opcional. Sem essa data, o item é aberto na primeira dose que você registrar.',
    openedDateHint_other: 'Opcional. Vale só para o primeiro item.',
    discardDate: 'Data de descarte',
    discardDateHint_one: 'Opcional. O item deixa de contar depois deste dia.',
    discardDateHint_other: 'Opcional. Nenhum dos itens conta depois deste dia.',
    clear: {
      openedDate: 'Limpar a data de abertura',
      discardDate: 'Limpar a data de descarte',
    },
    discardBeforeOpened: 'Escolha uma data igual ou posterior à de abertura.',
    earlierLogs_one: 'Descontar {{count}} dose registrada desde então',
    earlierLogs_other: 'Descontar as {{count}} doses registradas desde então',
    lotNumber: 'Número do lote',
    save_one: 'Salvar item',
    save_other: 'Salvar {{count}} itens',
    saveChanges: 'Salvar alterações',
    added_one: 'Item adicionado',
    added_other: '{{count}} itens adicionados',
    saved: 'Item salvo',
  },
  field: {
    label: 'Item usado',
    labelFor: 'Item usado para {{compound}}',
    none: 'Nenhum item do estoque',
    noAmountHint: 'Um item é escolhido quando você informa a quantidade.',
    noMatchHint: 'Nenhum item do seu estoque corresponde a esta quantidade, unidade e data.',
    openingHint: 'Esta dose abre um novo item.',
    remainingHint: 'Restante antes desta dose: {{amount}}.',
    mismatch: {
      pastDiscardDate: 'Esta dose é posterior à data de descarte que você definiu para este item.',
      otherUnit: 'Este item está em {{unit}}, então esta quantidade não pode ser descontada dele.',
      otherAmount:
        'Esta caneta dose única contém {{total}}, que não é a quantidade que você informou.',
      notEnough: 'Pelos seus registros, este item agora só contém {{remaining}}.',
    },
  },
  missedDoses: {
    title: 'Descontar do meu estoque',
    description:
      'Cada dose é descontada de uma caneta ou frasco compatível que você tinha na data.',
  },
  notification: {
    supplyLow: {
      title: 'Um item do estoque está acabando',
      body: 'Abra o Halflight para ver quando acaba.',
      detailedBody: '{{compounds}}: abra o Halflight para ver quando o estoque acaba.',
    },
    supplyDiscard: {
      title: 'Chegou uma data de descarte',
      body: 'Abra o Halflight para ver qual é o item.',
      detailedBody: '{{compounds}}: abra o Halflight para ver qual é o item.',
    },
  },
};
