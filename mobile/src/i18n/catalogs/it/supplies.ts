import type { Catalog } from '../catalog';

export const supplies: Catalog['supplies'] = {
  title: 'Scorte',
  add: 'Aggiungi una scorta',
  addShort: 'Aggiungi',
  addFor: 'Aggiungi una penna o un flaconcino di {{compound}}',
  kinds: {
    pen: 'Penna',
    singleUsePen: 'Penna monodose',
    vial: 'Flaconcino',
  },
  names: {
    // Pens are commonly named after their dose, so this name must say that it is the total.
    pen: 'Penna, {{amount}} in totale',
    singleUsePen: 'Penna monodose da {{amount}}',
    vial: 'Flaconcino da {{amount}}',
  },
  status: {
    unopened: 'Non aperta',
    open: 'In uso',
    finished: 'Finita',
  },
  unopenedCount_one: '{{count}} non aperta',
  unopenedCount_other: '{{count}} non aperte',
  pastDiscardCount_one: 'Oltre la data limite',
  pastDiscardCount_other: '{{count}} oltre la data limite',
  amountLeft: 'Residuo: {{amount}}',
  nothingLeft: 'Non resta nulla da usare',
  openedOn: 'Apertura: {{date}}',
  discardOn: 'Data limite: {{date}}',
  finishedOn: 'Fine: {{date}}',
  lot: 'Lotto {{lotNumber}}',
  empty: {
    title: 'Scopri quando finiscono le scorte',
    message:
      'Aggiungi penne e flaconcini. Ogni dose che registri viene sottratta e Halflight ti avvisa due settimane prima che finiscano.',
  },
  finished: {
    title: 'Scorte finite',
    count_one: '{{count}} penna o flaconcino',
    count_other: '{{count}} tra penne e flaconcini',
    emptyTitle: 'Ancora nessuna scorta finita',
    emptyMessage: 'Penne e flaconcini passano qui quando sono vuoti o li segni come finiti.',
  },
  forecast: {
    dosesLeft: 'Dosi rimaste',
    runsOut: 'Fine scorte',
    low: 'In esaurimento',
    insufficient: 'Non basta',
    asScheduled: 'Da programma',
    doseCount_one: '{{count}} dose rimasta',
    doseCount_other: '{{count}} dosi rimaste',
    runsOutOn: 'Fine scorte: {{date}}',
    covered_one: 'Le scorte bastano per {{count}} dose programmata nei prossimi {{months}} mesi.',
    covered_other:
      'Le scorte bastano per tutte le {{count}} dosi programmate nei prossimi {{months}} mesi.',
    unscheduled: 'Non ci sono dosi in programma, quindi non c’è una data di fine scorte.',
    conflict:
      'Questo piano è stato modificato su due dispositivi. Puoi scegliere il piano corretto nella Home.',
    uncounted: 'Impossibile contare le dosi rimaste',
    unitMismatch:
      'Il tuo piano è in {{doseUnit}} e una scorta è in {{supplyUnit}}. Halflight non fa la conversione.',
    equivalentMgMissing:
      'Il tuo piano è in {{doseUnit}} e una scorta è in {{supplyUnit}}. Se l’etichetta o la prescrizione indica la dose in mg, aggiungi quel valore al piano.',
    explanation:
      'Il conteggio si basa sulle dosi registrate e sul programma che hai inserito. La data di fine scorte è quella della prima dose programmata che le scorte non coprono.',
  },
  notices: {
    lowTitle: '{{compound}} è in esaurimento',
    low_one: 'Resta {{count}} dose. Le scorte non bastano per la dose di {{date}}.',
    low_other: 'Restano {{count}} dosi. Le scorte non bastano per la dose di {{date}}.',
    outTitle: 'Manca {{compound}} per la prossima dose',
    out: 'Nessuna delle tue scorte copre la dose di {{date}}.',
    discardTitle: '{{compound}} ha raggiunto la data limite d’uso',
    discard_one: 'Hai impostato {{date}} come data limite d’uso per {{count}} penna o flaconcino.',
    discard_other:
      'Hai impostato {{date}} come data limite d’uso per {{count}} penne o flaconcini.',
    viewSupplies: 'Vedi scorte',
    viewSupply: 'Vedi scorta',
  },
  labelCheck: {
    title: 'Confronta il piano con l’etichetta',
    message:
      'Questo è un flaconcino nuovo e il tuo piano per {{compound}} è in {{unit}}. Se la concentrazione del flaconcino non è la stessa di prima, lo stesso volume corrisponde a una dose diversa. In caso di dubbi, chiedi al farmacista o al medico che l’ha prescritto.',
    viewPlan: 'Vedi piano',
    dismiss: 'Ho controllato',
  },
  detail: {
    remaining: 'Residuo su {{amount}}',
    edit: 'Modifica scorta',
    open: 'Segna come aperta',
    opened: 'Scorta segnata come aperta',
    finish: 'Segna come finita',
    markedFinished: 'Scorta segnata come finita',
    restore: 'Segna come non finita',
    restored: 'Scorta segnata come non finita',
    delete: 'Elimina scorta',
    deleted: 'Scorta eliminata. Le dosi restano nel diario.',
    logs: 'Dosi da questa scorta',
    noLogs: 'Ancora nessuna dose. Compariranno qui man mano che le registri.',
    showMore: 'Mostra altro',
    overdrawn: 'La somma delle dosi qui sotto supera il totale che hai inserito.',
    uncounted_one: '{{count}} dose non viene sottratta perché non è stata registrata in {{unit}}.',
    uncounted_other:
      '{{count}} dosi non vengono sottratte perché non sono state registrate in {{unit}}.',
    pastDiscardDate:
      'Questa scorta non conta più nelle dosi rimaste. Contrassegnala come finita per togliere l’avviso dalla Home.',
  },
  form: {
    addTitle: 'Aggiungi scorta',
    compound: 'Sostanza',
    compoundRequired: 'Scegli una sostanza.',
    kind: 'Tipo',
    kindHints: {
      pen: 'Contiene più dosi.',
      singleUsePen:
        'Contiene una sola dose. Risulta usata quando registri una dose della stessa quantità.',
      vial: 'Contiene dosi da prelevare con una siringa.',
    },
    totalAmount: 'Totale per penna o flaconcino',
    totalAmountHint: 'Copia il totale dall’etichetta, non la quantità per dose o per mL.',
    count: 'Numero di pezzi',
    openedDate: 'Apertura',
    openedDateHint_one: 'Facoltativo. Altrimenti vale la data della prima dose che registri.',
    openedDateHint_other: 'Facoltativo. Vale solo per il primo pezzo.',
    discardDate: 'Data limite',
    discardDateHint_one: 'Facoltativo. Dopo questo giorno la scorta non viene più conteggiata.',
    discardDateHint_other:
      'Facoltativo. Dopo questo giorno nessuna di queste scorte viene conteggiata.',
    clear: {
      openedDate: 'Cancella la data di apertura',
      discardDate: 'Cancella la data limite',
    },
    discardBeforeOpened: 'Scegli una data uguale o successiva a quella di apertura.',
    earlierLogs_one: 'Sottrai {{count}} dose registrata da allora',
    earlierLogs_other: 'Sottrai {{count}} dosi registrate da allora',
    lotNumber: 'Numero di lotto',
    save_one: 'Salva scorta',
    save_other: 'Salva {{count}} scorte',
    saveChanges: 'Salva modifiche',
    added_one: 'Scorta aggiunta',
    added_other: '{{count}} scorte aggiunte',
    saved: 'Scorta salvata',
  },
  field: {
    label: 'Scorta usata',
    labelFor: 'Scorta usata per {{compound}}',
    none: 'Nessuna scorta monitorata',
    noAmountHint: 'La scorta viene scelta quando inserisci la quantità.',
    noMatchHint: 'Nessuna delle tue scorte corrisponde a questa quantità, unità e data.',
    openingHint: 'Questa dose apre una nuova scorta.',
    remainingHint: 'Residuo prima di questa dose: {{amount}}.',
    mismatch: {
      pastDiscardDate:
        'Questa dose è successiva alla data limite d’uso che hai impostato per questa scorta.',
      otherUnit: 'Questa scorta è in {{unit}}, quindi non è possibile sottrarre questa quantità.',
      otherAmount:
        'Questa penna monodose contiene {{total}}, che non è la quantità che hai inserito.',
      notEnough:
        'In base alle dosi registrate, il residuo di questa scorta è solo di {{remaining}}.',
    },
  },
  missedDoses: {
    title: 'Sottrai dalle mie scorte',
    description:
      'Ogni dose viene sottratta da una penna o un flaconcino corrispondente che avevi in quella data.',
  },
  notification: {
    supplyLow: {
      title: 'Una scorta è in esaurimento',
      body: 'Apri Halflight per vedere quando finisce.',
      detailedBody: '{{compounds}}: apri Halflight per vedere la data di fine scorte.',
    },
    supplyDiscard: {
      title: 'È stata raggiunta una data limite d’uso',
      body: 'Apri Halflight per vedere di quale scorta si tratta.',
      detailedBody: '{{compounds}}: apri Halflight per vedere di quale scorta si tratta.',
    },
  },
};
