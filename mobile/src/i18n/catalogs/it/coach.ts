import type { Catalog } from '../catalog';

export const coach: Catalog['coach'] = {
  title: 'Coach IA',
  disclaimer:
    'Tendenze nel tuo diario, non consigli medici. Parla della tua terapia con il medico.',
  consent: {
    title: 'Prima di chiedere',
    message:
      'Per rispondere, Halflight invia parte del tuo diario a un fornitore terzo di modelli di IA ogni volta che fai una domanda.',
    sent: {
      title: 'Cosa viene inviato',
      description:
        'La tua domanda, i messaggi recenti e fino a {{maxCount}} tra dosi, pesate, check-in e allenamenti, con i relativi nomi ed etichette.',
    },
    withheld: {
      title: 'Cosa resta escluso',
      description:
        'Il tuo nome, l’email e i dati dell’account. Anche le note, a meno che tu non le includa.',
    },
    limits: {
      title: 'Può sbagliare',
      description: 'Il Coach descrive tendenze. Non consiglia cosa assumere, quanto o quando.',
    },
    preview: 'Vedi cosa viene inviato',
    privacyPolicy: 'Informativa sulla privacy',
    agree: 'Accetta e continua',
    footnote: 'Puoi revocare il consenso in Impostazioni.',
  },
  withdraw: {
    title: 'Revoca il consenso al Coach IA',
    description: 'Interrompe la condivisione con il fornitore del modello',
    confirmTitle: 'Vuoi revocare il consenso?',
    confirmMessage:
      'Al fornitore del modello non viene inviato più nulla senza un tuo nuovo consenso. La conversazione resta finché non la cancelli.',
    confirm: 'Revoca consenso',
    done: 'Consenso revocato',
  },
  clear: {
    title: 'Cancella la conversazione con il Coach',
    description_one: '{{count}} messaggio',
    description_other: '{{count}} messaggi',
    confirmTitle: 'Vuoi cancellare la conversazione?',
    confirmMessage: 'I messaggi vengono rimossi da tutti i tuoi dispositivi. Il diario non cambia.',
    confirm: 'Cancella conversazione',
    done: 'Conversazione cancellata',
  },
  empty: {
    title: 'Fai una domanda sul diario',
    message: 'Il Coach cerca tendenze e mostra le voci su cui si basa ogni risposta.',
    noRecords:
      'Non ci sono ancora voci in questo periodo. Prima registra una dose, una pesata o un check-in.',
  },
  suggestions: {
    sideEffects: 'Quando ho effetti indesiderati?',
    weight: 'Com’è cambiato il mio peso?',
    appetite: 'Com’è stato il mio appetito?',
    doses: 'Ci sono dosi mancate?',
  },
  contextSummary_one: 'Ultimi {{windowDays}} giorni · {{count}} voce',
  contextSummary_other: 'Ultimi {{windowDays}} giorni · {{count}} voci',
  truncatedSummary: '{{windowDays}} giorni · ultime {{sentCount}} voci',
  questionLabel: 'Domanda sui tuoi dati',
  questionTooLong: 'Accorcia la domanda a un massimo di {{maxLength}} caratteri.',
  send: 'Invia',
  pending: 'Lettura delle tue voci',
  showEarlier: 'Messaggi precedenti',
  refusalTitle: 'Una domanda per il tuo medico',
  uncertainty: {
    low: 'Incertezza: bassa',
    medium: 'Incertezza: media',
    high: 'Incertezza: alta',
  },
  citations: {
    title: 'In base a queste voci',
    none: 'Questa risposta non si basa su nessuna voce del diario.',
    showAll: 'Mostra tutte ({{total}})',
    showFewer: 'Mostra meno',
    missing_one: 'Nel frattempo {{count}} voce citata è stata modificata o eliminata.',
    missing_other: 'Nel frattempo {{count}} voci citate sono state modificate o eliminate.',
  },
  failures: {
    offline: {
      title: 'Serve una connessione',
      message: 'Potrai inviare la domanda quando tornerai online.',
    },
    timeout: {
      title: 'Il Coach ha impiegato troppo tempo',
      message: 'La tua domanda è ancora qui. Riprova.',
    },
    declined: {
      title: 'Il Coach non ha potuto rispondere',
      message: 'Prova a riformulare la domanda.',
    },
    quotaExceeded: {
      title: 'Hai raggiunto il limite giornaliero',
      message: 'Puoi fare {{quota}} domande al giorno. Il conteggio si azzera alle {{time}}.',
    },
    notConfigured: {
      title: 'Il Coach non è disponibile',
      message: 'Non è ancora stato configurato per questa versione di Halflight.',
    },
    proRequired: {
      title: 'Il Coach richiede Halflight Pro',
      message: 'Il tuo abbonamento non è più attivo.',
    },
    failed: {
      title: 'Nessuna risposta questa volta',
      message: 'La tua domanda è ancora qui. Riprova.',
    },
  },
  context: {
    title: 'Cosa viene inviato',
    period: 'Periodo',
    notes: 'Includi le mie note',
    notesDescription: 'Ciò che hai scritto su dosi e check-in',
    explanation:
      'Tutto ciò che segue viene inviato al fornitore del modello con la prossima domanda, insieme alle date del periodo e alla tua lingua. Non è incluso alcun dato dell’account.',
    truncatedTitle: 'Vengono inviate {{sentCount}} voci su {{totalCount}}',
    truncatedMessage:
      'Dosi, pesate, check-in e allenamenti si dividono lo spazio, a partire dai più recenti. I meno recenti restano esclusi.',
    messages: 'Messaggi recenti',
    roles: { user: 'Tu', assistant: 'Coach' },
    records_one: '{{count}} voce',
    records_other: '{{count}} voci',
  },
  records: {
    title: '{{name}}, {{date}}',
    equivalent: 'Equivale a {{amount}}',
    missed: 'Dose mancata',
    skipped: 'Dose saltata',
    weight: 'Peso',
    checkIn: 'Check-in',
    doseDay: 'Giorno di una dose',
    daysSinceDose_one: '{{count}} giorno dopo una dose',
    daysSinceDose_other: '{{count}} giorni dopo una dose',
    note: '“{{note}}”',
  },
};
