import type { Catalog } from '../catalog';

export const account: Catalog['account'] = {
  signOut: {
    title: 'Esci',
    description: 'Rimuove il diario da questo telefono',
    syncing: 'Sincronizzazione delle ultime modifiche',
    confirmTitle: 'Vuoi uscire dall’account su questo telefono?',
    confirmMessage:
      'Il diario è salvato nel tuo account e lo ritroverai al prossimo accesso. I promemoria su questo telefono si interrompono.',
    unsyncedTitle_one: '{{formattedCount}} modifica andrebbe persa',
    unsyncedTitle_other: '{{formattedCount}} modifiche andrebbero perse',
    unsyncedMessage_one:
      'Non è ancora nel tuo account e, se esci, viene cancellata da questo telefono. Per conservarla, non uscire finché non è sincronizzata.',
    unsyncedMessage_other:
      'Non sono ancora nel tuo account e, se esci, vengono cancellate da questo telefono. Per conservarle, non uscire finché non sono sincronizzate.',
    unsyncedConfirm: 'Esci comunque',
    cancel: 'Non uscire',
  },
  deletion: {
    title: 'Elimina account',
    description: 'Cancella il diario ovunque',
    heading: 'L’operazione è irreversibile',
    message:
      'I protocolli, le dosi e tutte le altre voci vengono cancellati dal tuo account e da questo telefono. Gli altri dispositivi cancellano la loro copia alla prossima sincronizzazione.',
    exportTitle: 'Prima esporta una copia',
    exportDescription: 'Tutte le tue voci, in CSV o JSON',
    subscriptionTitle: 'Se hai un abbonamento',
    subscriptionMessage:
      'Eliminare l’account non annulla Halflight Pro. L’abbonamento continua finché non lo annulli nello store in cui l’hai acquistato.',
    fieldLabel: 'Digita {{word}} per confermare',
    fieldError: 'Digita {{word}} in lettere maiuscole.',
    submit: 'Elimina il mio account',
    failureTitle: 'Il server non ha confermato l’eliminazione',
    failureMessage:
      'Su questo telefono non è stato cancellato nulla. Controlla la connessione e riprova.',
    sessionExpired: 'Il tuo account non è stato eliminato. Accedi e riprova.',
    done: 'Il tuo account è stato eliminato',
  },
};
