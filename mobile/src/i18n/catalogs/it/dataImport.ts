import type { Catalog } from '../catalog';

export const dataImport: Catalog['dataImport'] = {
  title: 'Importa',
  chooseFile: 'Scegli un file',
  chooseAnotherFile: 'Scegli un altro file',
  pick: {
    title: 'Importa il tuo storico',
    message:
      'Aggiungi dosi, pesate e check-in passati. Non viene salvato nulla finché non confermi.',
    sourcesTitle: 'Cosa puoi importare',
    shotsy: { title: 'Shotsy', description: 'La sua esportazione CSV o JSON' },
    spreadsheet: {
      title: 'Qualsiasi foglio di calcolo',
      description: 'Salvato in CSV, con una data su ogni riga',
    },
    scale: { title: 'App per bilance', description: 'CSV di Withings, Renpho, Fitbit e altre' },
    backup: {
      title: 'Backup di Halflight',
      description: 'Un’esportazione JSON ripristina tutto il diario',
    },
  },
  busy: {
    reading: 'Lettura del file',
    importing: 'Aggiunta al diario in corso',
    message: 'Uno storico lungo può richiedere qualche secondo.',
  },
  refusals: {
    tooLarge: {
      title: 'Questo file è troppo grande',
      message:
        'Il limite è di {{megabytes}} MB. Dividilo in file più piccoli e importali uno alla volta.',
    },
    tooManyRows: {
      title: 'Questo file ha troppe righe',
      message:
        'Il limite è di {{rowCount}} righe. Dividilo in file più piccoli e importali uno alla volta.',
    },
    workbook: {
      title: 'Salva questo foglio di calcolo in CSV',
      message:
        'Aprilo in Excel, Numbers o Fogli Google, salvalo in CSV (UTF-8) e scegli quel file.',
    },
    archive: {
      title: 'Prima decomprimi questo file',
      message: 'Aprilo nell’app File, poi scegli un file CSV o JSON al suo interno.',
    },
    document: {
      title: 'Non è possibile importare documenti e immagini',
      message: 'Esporta lo storico in CSV o JSON e scegli quel file.',
    },
    notUtf8: {
      title: 'Questo file non è un testo UTF-8',
      message:
        'Simboli come µ verrebbero letti male. Aprilo nella tua app per fogli di calcolo e salvalo in CSV (UTF-8).',
    },
    empty: {
      title: 'Questo file non contiene voci',
      message: 'Esportalo di nuovo o scegli un altro file.',
    },
    noTable: {
      title: 'Nessuna tabella trovata',
      message:
        'Scegli un file CSV con una colonna per la data e almeno un’altra, come dose o peso.',
    },
    invalidJson: {
      title: 'Questo file è danneggiato',
      message: 'È stato troncato o modificato. Ripeti l’esportazione e scegli il nuovo file.',
    },
    unknownJson: {
      title: 'File JSON non riconosciuto',
      message:
        'Halflight legge i propri file JSON e quelli di Shotsy. Per le altre app, scegli un’esportazione CSV.',
    },
    newerFormat: {
      title: 'Questo backup richiede una versione più recente di Halflight',
      message: 'Aggiorna l’app, poi scegli di nuovo il file.',
    },
    unsupportedExportTable: {
      title: 'Questa tabella non può essere importata da sola',
      message:
        'Scegli dose_logs.csv, weight_entries.csv o check_ins.csv. Per ripristinare tutto, scegli un backup JSON.',
    },
    unreadable: {
      title: 'Impossibile aprire il file',
      message: 'Se si trova nel cloud, scaricalo su questo telefono e riprova.',
    },
  },
  mapping: {
    title: 'Il tuo file',
    intro: 'Alcuni dettagli del file sono da chiarire. Le tue risposte decidono come viene letto.',
    continue: 'Continua',
    unanswered: 'Scegli una risposta per continuare.',
    columnsTitle: 'Colonne',
    unnamedColumn: 'Colonna {{number}}',
    unresolved: 'Modifica una colonna per continuare.',
  },
  questions: {
    columns: {
      noDate: 'Quale colonna contiene la data?',
      noValues: 'Quali colonne contengono dosi, pesate o check-in?',
      noAmount: 'Quale colonna contiene la quantità?',
      repeatedRole: 'Solo una colonna può essere “{{role}}”. Quale?',
      description: 'Tocca una colonna qui sotto per cambiarne il significato.',
    },
    example: 'Uno dei valori nel file è “{{example}}”.',
    dateOrder: {
      title: 'A quale data corrisponde {{example}}?',
      dayFirst: 'Giorno, mese, anno',
      monthFirst: 'Mese, giorno, anno',
      yearFirst: 'Anno, mese, giorno',
    },
    decimalSeparator: {
      title: 'A quale numero corrisponde {{example}}?',
      decimals: 'Le cifre dopo il separatore sono decimali',
      thousands: 'È un separatore delle migliaia',
    },
    compound: {
      title: 'Di quale sostanza si tratta quando il file non ne indica nessuna?',
      label: 'Sostanza',
    },
    doseUnit: {
      title: 'Quale unità è usata per {{compound}}?',
      unnamedTitle: 'Quale unità è usata per le dosi senza nome della sostanza?',
    },
    weightUnit: { title: 'Quale unità è usata per il peso?' },
    blankStatus: {
      title_one: '{{value}} dose non è segnata come iniettata. L’hai iniettata?',
      title_other: '{{value}} dosi non sono segnate come iniettate. Le hai iniettate?',
      taken: 'Sì, importa come iniezione fatta',
      untaken: 'No, non importare',
    },
  },
  roles: {
    ignored: 'Non importata',
    date: 'Data',
    time: 'Ora',
    meridiem: 'AM o PM',
    compound: 'Sostanza',
    amount: 'Quantità',
    compoundAmount: 'Quantità di questa sostanza',
    doseUnit: 'Unità della dose',
    equivalentMg: 'Equivalente in mg',
    site: 'Sede di iniezione',
    taken: 'Iniettata o no',
    skipped: 'Saltata o no',
    extra: 'Dose extra o no',
    note: 'Nota',
    weight: 'Peso',
    weightUnit: 'Unità di peso',
    mood: 'Umore, da 1 a 5',
    energy: 'Energia, da 1 a 5',
    appetite: 'Appetito, da 1 a 5',
    sideEffects: 'Elenco di effetti indesiderati',
    symptom: 'Intensità di questo effetto indesiderato',
    dayNote: 'Nota del check-in',
  },
  preview: {
    title: 'Anteprima',
    confirm: 'Aggiungi al diario',
    nothingNew: 'Niente di nuovo da aggiungere',
    changeMapping: 'Cambia la lettura del file',
    diaryChanged: 'Il diario è cambiato. Ricontrolla l’anteprima.',
    firstPullPending:
      'Il diario non è ancora stato scaricato del tutto su questo telefono, quindi alcuni duplicati potrebbero non essere rilevati.',
    defaultTime_one: '{{value}} voce non ha un orario e sarà salvata con l’orario {{time}}.',
    defaultTime_other:
      '{{value}} voci non hanno un orario e saranno salvate con l’orario {{time}}.',
    newCompounds_one: 'Verrà creata questa sostanza personalizzata: {{names}}.',
    newCompounds_other: 'Verranno create queste sostanze personalizzate: {{names}}.',
    truncatedNotes_one: '{{value}} nota sarà accorciata a {{length}} caratteri.',
    truncatedNotes_other: '{{value}} note saranno accorciate a {{length}} caratteri.',
    overlapTitle: 'Due protocolli per la stessa sostanza',
    overlap:
      'Hai già un protocollo per {{names}} e questo backup ne aggiunge un altro. Entrambi mostreranno dosi e invieranno promemoria finché non ne termini uno.',
    samplesTitle: 'Esempi di voci',
    checkIn: 'Check-in',
    showMore: 'Mostra altro ({{value}})',
  },
  duplicateWrites: {
    title: 'Duplicati',
    include_one: 'Importa {{value}} duplicato',
    include_other: 'Importa {{value}} duplicati',
    description:
      'Le voci già presenti nel diario o ripetute nel file restano escluse, a meno che tu non attivi questa opzione.',
  },
  deletedRecordWrites: {
    title: 'Eliminate dopo questo backup',
    include_one: 'Ripristina {{value}} voce eliminata',
    include_other: 'Ripristina {{value}} voci eliminate',
    description: 'Ciò che hai eliminato resta eliminato, a meno che tu non attivi questa opzione.',
  },
  notImported: {
    title: 'Elementi esclusi',
    columns_one: '{{value}} colonna',
    columns_other: '{{value}} colonne',
    untaken_one: '{{value}} dose non iniettata',
    untaken_other: '{{value}} dosi non iniettate',
    untakenDescription: 'Stato nel file: prevista, saltata o mancata',
    unchanged_one: '{{value}} voce che hai già',
    unchanged_other: '{{value}} voci che hai già',
    unchangedDescription: 'Stesso contenuto nel diario e nel backup',
    newer_one: '{{value}} voce modificata in seguito',
    newer_other: '{{value}} voci modificate in seguito',
    newerDescription: 'Resta la tua versione più recente',
    consent: 'Abbonamento e consenso',
    consentDescription: 'Un file non attiva mai Pro, il Coach o le statistiche d’uso',
  },
  rowErrors: {
    title_one: '{{value}} voce non può essere importata',
    title_other: '{{value}} voci non possono essere importate',
    line: 'Riga {{line}}',
    entry: 'Voce {{line}}',
    unclosedQuote:
      'Ci sono virgolette fuori posto, quindi non è stato letto nulla da qui alla riga {{value}} inclusa.',
    otherTable: 'Da qui alla riga {{value}} c’è un’altra tabella. Importala come file a parte.',
    extraCells: 'Ha più celle dell’intestazione. Cerca una virgola di troppo.',
    splitNumber: 'Il valore “{{value}}” è diviso su due colonne. Cerca una virgola di troppo.',
    missingDate: 'Manca la data.',
    invalidDate: '“{{value}}” non è una data valida e completa.',
    futureDate: 'La data e l’ora sono nel futuro.',
    invalidTime: '“{{value}}” non è un orario.',
    missingCompound: 'La sostanza della dose non è indicata.',
    invalidCompound: '“{{value}}” non indica una sola sostanza con una sola quantità.',
    missingAmount: 'La quantità della dose non è indicata.',
    invalidAmount: '“{{value}}” non è una singola quantità.',
    amountOutOfRange:
      'La quantità “{{value}}” deve essere maggiore di 0 e non superare {{maxAmount}}.',
    unknownUnit: 'L’unità “{{value}}” non è riconosciuta.',
    conflictingUnits: 'Ha due unità diverse: {{value}}.',
    unknownStatus: '“{{value}}” non indica se la dose è stata iniettata.',
    invalidWeight: '“{{value}}” non è un peso.',
    weightOutOfRange: 'Il peso {{value}} non è compreso tra {{minWeight}} e {{maxWeight}}.',
    invalidRating: 'La valutazione “{{value}}” non è un numero intero da 1 a 5.',
    conflictingRatings: 'La riga {{value}} ha valutazioni diverse per lo stesso giorno.',
    invalidSeverity: '“{{value}}” non indica se hai avuto l’effetto indesiderato.',
    invalidRecord: 'Questa voce in “{{value}}” ha un valore mancante o non valido.',
  },
  done: {
    title: 'Aggiunto al diario',
    message: 'Se qualcosa non torna, puoi annullare l’importazione qui.',
    viewHistory: 'Vedi lo storico delle dosi',
    viewWeights: 'Vedi le pesate',
    undo: 'Annulla importazione',
    undone: 'Importazione annullata',
  },
};
