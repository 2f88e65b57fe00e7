import type { Catalog } from '../catalog';

export const protocols: Catalog['protocols'] = {
  list: {
    title: 'Protocolli',
    new: 'Nuovo',
    newLabel: 'Nuovo protocollo',
    inactiveTitle: 'In pausa e terminati',
    pausedSince: 'In pausa dal giorno {{date}}',
    endedOn: 'Terminato in data {{date}}',
    compoundCount_one: '{{count}} sostanza',
    compoundCount_other: '{{count}} sostanze',
  },
  status: { active: 'Attivo', paused: 'In pausa', ended: 'Terminato', complete: 'Completato' },
  detail: {
    edit: 'Modifica protocollo',
    reminderOff: 'Promemoria disattivato',
    reminderAtTime: 'Promemoria all’ora della dose',
    reminderBefore: 'Promemoria {{duration}} prima',
    stageLabel: 'Fase {{number}}',
    finishedStageLabel: 'Fase {{number}}, completata',
    repeats: 'Si ripete dopo l’ultima fase',
    nextDoses_one: 'Prossima dose',
    nextDoses_other: 'Prossime {{count}} dosi',
    doses: 'Dosi',
    history: 'Storico',
    stageNotStarted: 'Non iniziata',
    stageStarts: 'Inizia la fase {{number}}',
  },
  empty: {
    paused: {
      title: 'Nessuna dose durante la pausa',
      message:
        'I promemoria sono disattivati e nessuna dose risulta mancata. Quando riprendi, le fasi continuano da dove si erano fermate.',
    },
    ended: {
      title: 'Questo protocollo è terminato',
      message: 'Le dosi passate restano nel calendario e nello storico.',
    },
    active: {
      title: 'Questo piano è completato',
      message:
        'L’ultima fase non ha altre dosi. Se il tuo piano continua, modificalo e aggiungi una fase.',
    },
  },
  pause: {
    action: 'Pausa',
    title: 'Vuoi mettere in pausa il protocollo?',
    message:
      'Le dosi future restano in sospeso finché non riprendi. I loro promemoria si interrompono e le dosi non risultano mancate.',
    previewTitle: '{{name}}, se non metti in pausa',
    confirm: 'Metti in pausa',
    done: 'Protocollo in pausa',
  },
  resume: {
    action: 'Riprendi',
    title: 'Vuoi riprendere il protocollo?',
    message:
      'Le fasi continuano da dove si erano fermate, con le quantità che hai inserito. Controlla che sia ancora il tuo piano.',
    confirm: 'Riprendi protocollo',
    done: 'Protocollo ripreso',
  },
  end: {
    action: 'Termina',
    title: 'Vuoi terminare il protocollo?',
    message:
      'Dosi e promemoria si interrompono definitivamente e il protocollo non potrà essere ripreso. Le dosi passate restano nel calendario e nello storico.',
    confirm: 'Termina protocollo',
    done: 'Protocollo terminato',
  },
  delete: {
    title: 'Vuoi eliminare il protocollo?',
    message:
      'Il programma, i promemoria e le dosi mancate o saltate vengono rimossi. Le dosi che hai registrato restano nello storico.',
    confirm: 'Elimina protocollo',
    done: 'Protocollo eliminato',
  },
  move: {
    title: 'Sposta dose',
    dueOn: 'Prevista: {{dateTime}}',
    newDate: 'Nuova data',
    earlier: 'Un giorno prima',
    later: 'Un giorno dopo',
    hint: 'Tutte le dosi e le fasi successive si spostano dello stesso numero di giorni.',
    dateRequired: 'Scegli un’altra data.',
    dateRange: 'Scegli una data nel periodo {{startDate}} – {{endDate}}.',
    submit: 'Sposta dosi',
    done: 'Dosi spostate',
    unavailableTitle: 'Questa dose non si può spostare',
    unavailableMessage:
      'Puoi spostare la prossima dose in attesa di un programma di tipo “Ogni N giorni”, se è la prima della sua giornata. Per altri cambiamenti, modifica il protocollo.',
  },
  changeAmount: {
    title: 'Cambia quantità',
    current: 'Quantità prevista per {{date}}: {{amount}}',
    newAmount: 'Nuova quantità',
    hint: 'Vale per questa fase, da questa dose in poi. Le dosi precedenti non cambiano.',
    submit: 'Salva quantità',
    done: 'Quantità modificata',
    unavailableTitle: 'La quantità non si può cambiare a partire da questa dose',
    unavailableMessage: 'Scegli la prossima dose in attesa o modifica le fasi del protocollo.',
  },
  openProtocol: 'Apri protocollo',
  currentTitle: 'Programma attuale',
  previewTitle: 'Dopo questa modifica',
  conflict: {
    title: 'Qual è il programma corretto per {{compound}}?',
    message:
      'Il protocollo “{{protocol}}” è stato modificato su più dispositivi. Nessuna quantità viene precompilata finché non scegli.',
    version: 'Salvato: {{dateTime}}',
    nextDose: 'Prossima dose: {{amount}} · {{dateTime}}',
    removed: 'Sostanza rimossa dal protocollo',
    choiceRequired: 'Scegli un programma.',
    confirm: 'Usa questo programma',
    done: 'Programma confermato',
    blockedTitle: 'Prima scegli un programma',
    blockedMessage:
      'Questo protocollo è stato modificato su più dispositivi. Scegli il programma corretto prima di modificarlo di nuovo.',
  },
};
