import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  title: 'Promemoria',
  next: { label: 'Prossimo promemoria', none: 'Nessuno in programma' },
  test: {
    send: 'Invia notifica di prova',
    sent: 'Prova inviata. Se non è comparsa, controlla Full immersion o Non disturbare.',
    failed: 'Impossibile inviare la notifica di prova. Riprova.',
  },
  empty: {
    title: 'Ancora nessun promemoria',
    message: 'Crea un protocollo e Halflight ti ricorderà ogni dose prevista.',
    action: 'Crea protocollo',
  },
  deviceOff: {
    title: 'I promemoria sono disattivati su questo dispositivo',
    message: 'Le scelte qui sotto valgono comunque per gli altri tuoi dispositivi.',
    action: 'Attiva',
  },
  compound: {
    title: 'Sostanze',
    switchLabel: 'Promemoria per {{compound}} in {{protocol}}',
    paused: 'In pausa',
    leadTime: 'Anticipo',
    leadTimeLabel: 'Anticipo del promemoria per {{compound}} in {{protocol}}',
    onTime: 'In orario',
    minutes: '{{minutes}} min',
    next: 'Prossimo: {{dayAndTime}}',
    sharedNote:
      'Le dosi previste insieme hanno un unico promemoria, con l’anticipo maggiore che hai scelto.',
  },
  options: {
    title: 'Opzioni',
    device: {
      title: 'Promemoria su questo dispositivo',
      description: 'Non ha effetto sugli altri dispositivi.',
    },
    followUp: {
      title: 'Secondo promemoria',
      description: 'Avvisami di nuovo dopo {{duration}} se una dose non è registrata.',
    },
    details: {
      title: 'Mostra i dettagli della dose',
      description: 'Indica sostanza e quantità, anche nella schermata di blocco.',
    },
  },
  problems: {
    permissionNeeded: {
      title: 'I promemoria richiedono la tua autorizzazione',
      message: 'Questo dispositivo non può mostrare i promemoria finché non consenti le notifiche.',
      action: 'Consenti notifiche',
    },
    permissionDenied: {
      title: 'Impossibile mostrare i promemoria',
      message: 'Le notifiche di Halflight sono disattivate nelle impostazioni del telefono.',
      action: 'Apri impostazioni',
    },
    channelBlocked: {
      title: 'Impossibile mostrare i promemoria',
      message: 'La categoria Promemoria è disattivata nelle impostazioni di notifica del telefono.',
      action: 'Apri impostazioni',
    },
    schedulingFailed: {
      title: 'Impossibile aggiornare i promemoria',
      message: 'Alcuni potrebbero mancare o non essere aggiornati. Il diario non ne risente.',
      action: 'Riprova',
    },
    inexactAlarms: {
      title: 'I promemoria potrebbero arrivare in ritardo',
      message:
        'Il telefono può ritardarli di un’ora o più finché non consenti sveglie e promemoria.',
      action: 'Consenti sveglie',
    },
  },
  prompt: {
    title: 'Ricevi i promemoria',
    reasonTitle: 'Per sapere quando è prevista una dose',
    reason:
      'Halflight ha bisogno della tua autorizzazione per inviare promemoria. Il telefono te la chiederà ora.',
    privacyTitle: 'Riservati fin dall’inizio',
    privacy: 'Un promemoria non indica sostanza né quantità, a meno che tu non attivi l’opzione.',
    continue: 'Continua',
    notNow: 'Non ora',
  },
  notification: {
    logAction: 'Registra dose',
    snoozeAction: 'Ricorda tra {{minutes}} min',
    detail: '{{compound}} {{amount}}',
    due: {
      title_one: 'Dose prevista alle {{time}}',
      title_other: '{{count}} dosi previste alle {{time}}',
      body_one: 'Apri Halflight per registrarla.',
      body_other: 'Apri Halflight per registrarle.',
    },
    followUp: {
      title_one: 'La dose delle {{time}} non è registrata',
      title_other: '{{count}} dosi delle {{time}} non sono registrate',
      body_one: 'Se l’hai già iniettata, tocca per registrarla.',
      body_other: 'Se le hai già iniettate, tocca per registrarle.',
    },
    planEnded: {
      title: 'L’ultima fase di un piano si è conclusa',
      body: 'Tocca per vedere quali dosi non sono più in programma.',
      detailedBody: 'Quel piano non prevede altre dosi di {{compounds}}.',
    },
    limit: {
      title: 'Apri Halflight per ricevere ancora i promemoria',
      body: 'Questo è l’ultimo finché non apri l’app.',
    },
    test: {
      title: 'Notifica di prova',
      body: 'Questo dispositivo può mostrare i tuoi promemoria.',
    },
  },
};
