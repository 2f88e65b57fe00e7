import type { Catalog } from '../catalog';

export const sync: Catalog['sync'] = {
  title: 'Sincronizzazione',
  status: {
    upToDate: {
      title: 'Tutto aggiornato',
      message:
        'Il diario è salvato nel tuo account. Accedi su un altro dispositivo per vederlo anche lì.',
    },
    syncing: {
      title: 'Sincronizzazione in corso',
      message: 'Puoi continuare a usare il diario mentre viene salvato nel tuo account.',
    },
    changesFailed: {
      title: 'Serve la tua attenzione',
      message: 'Il server non ha accettato tutto. Il resto del diario si sincronizza come sempre.',
    },
    offline: {
      title: 'Offline',
      message:
        'Ciò che registri resta su questo telefono. La sincronizzazione riprende quando torni online.',
    },
    serverUnavailable: {
      title: 'Server non raggiungibile',
      message: 'Ciò che registri resta su questo telefono. Halflight continuerà a riprovare.',
    },
    updateRequired: {
      title: 'Aggiorna Halflight per sincronizzare',
      message:
        'Il diario contiene voci di una versione più recente dell’app. Finché non aggiorni, ciò che registri resta su questo telefono e le modifiche degli altri dispositivi non compaiono qui.',
    },
    storageFull: {
      title: 'Lo spazio sul telefono è esaurito',
      message:
        'Le modifiche degli altri dispositivi non possono essere salvate qui finché non liberi spazio.',
    },
    unexpected: {
      title: 'Sincronizzazione non completata',
      message: 'Ciò che registri resta su questo telefono. Halflight continuerà a riprovare.',
    },
  },
  lastSynced: 'Ultima sincronizzazione',
  neverSynced: 'Non ancora',
  waitingChanges: 'Modifiche in attesa',
  noWaitingChanges: 'Nessuna',
  syncNow: 'Sincronizza ora',
  firstPull: {
    title: 'Recupero del diario',
    starting: 'Ricerca delle voci nel tuo account.',
    progress_one: '{{formattedCount}} voce finora',
    progress_other: '{{formattedCount}} voci finora',
    interruptedTitle: 'Il diario non è ancora qui',
    offline: 'Questo telefono è offline. Il download riprende quando torni online.',
    failed:
      'Il download non è stato completato. Il tuo account non è cambiato e Halflight continuerà a riprovare.',
    logDose: 'Registra dose',
  },
  failed: {
    bannerTitle_one: '{{formattedCount}} modifica non sincronizzata',
    bannerTitle_other: '{{formattedCount}} modifiche non sincronizzate',
    bannerMessage_one: 'È salvata solo su questo telefono.',
    bannerMessage_other: 'Sono salvate solo su questo telefono.',
    review: 'Controlla',
    title: 'Solo su questo telefono',
    accountFull:
      'Il tuo account ha raggiunto il limite di {{limit}} voci. Elimina quelle che non ti servono più, poi riprova.',
    hidden_one: 'C’è ancora {{formattedCount}} modifica non sincronizzata.',
    hidden_other: 'Ci sono altre {{formattedCount}} modifiche non sincronizzate.',
    deleted: 'Eliminazione',
    retry: 'Riprova',
    retryAll: 'Riprova tutte',
    discard: 'Scarta',
    editLabel: 'Modifica: {{name}}',
    retryLabel: 'Riprova: {{name}}',
    discardLabel: 'Scarta: {{name}}',
    discardTitle: 'Vuoi scartare questa modifica?',
    discardMessage:
      'La modifica a “{{name}}” viene rimossa da questo telefono. Se nel tuo account c’è una versione precedente, tornerà con la prossima sincronizzazione.',
    discardConfirm: 'Scarta modifica',
  },
  entities: {
    setting: 'Impostazione',
    compound: 'Sostanza',
    protocol: 'Protocollo',
    protocolStatusChange: 'Stato del protocollo',
    protocolCompound: 'Sostanza in un protocollo',
    scheduleRevision: 'Programma',
    doseLog: 'Dose registrata',
    doseSkip: 'Dose saltata',
    supply: 'Penna o flaconcino',
    weightEntry: 'Pesata',
    checkIn: 'Check-in',
    workout: 'Allenamento',
    coachMessage: 'Messaggio del Coach',
  },
  settings: {
    weightUnit: 'Unità di peso',
    locale: 'Lingua',
    analyticsOn: 'Condividi statistiche d’uso',
    heightCm: 'Altezza',
    goalWeightKg: 'Peso obiettivo',
    reminderDetailsOn: 'Dettagli nei promemoria',
    reminderFollowUpOn: 'Secondo promemoria',
    coachConsentedAt: 'Condivisione con il Coach',
    coachWindowDays: 'Periodo condiviso con il Coach',
    coachNotesOn: 'Note condivise con il Coach',
    coachContextChangedAt: 'Condivisione con il Coach',
  },
};
