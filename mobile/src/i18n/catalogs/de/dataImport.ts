import type { Catalog } from '../catalog';

export const dataImport: Catalog['dataImport'] = {
  title: 'Import',
  chooseFile: 'Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  pick: {
    title: 'Verlauf übernehmen',
    message:
      'Füge frühere Dosen, Gewichtswerte und Check-ins hinzu. Gespeichert wird erst, wenn du bestätigst.',
    sourcesTitle: 'Was du importieren kannst',
    shotsy: { title: 'Shotsy', description: 'CSV- oder JSON-Export der App' },
    spreadsheet: {
      title: 'Beliebige Tabelle',
      description: 'Als CSV, mit einem Datum in jeder Zeile',
    },
    scale: { title: 'Waagen-Apps', description: 'CSV von Withings, Renpho, Fitbit und anderen' },
    backup: {
      title: 'Halflight-Backup',
      description: 'Ein JSON-Export stellt dein ganzes Tagebuch wieder her',
    },
  },
  busy: {
    reading: 'Datei wird gelesen',
    importing: 'Einträge werden hinzugefügt',
    message: 'Bei einem langen Verlauf kann das einige Sekunden dauern.',
  },
  refusals: {
    tooLarge: {
      title: 'Diese Datei ist zu groß',
      message:
        'Das Limit liegt bei {{megabytes}} MB. Teile sie in kleinere Dateien auf und importiere diese einzeln.',
    },
    tooManyRows: {
      title: 'Diese Datei hat zu viele Zeilen',
      message:
        'Das Limit liegt bei {{rowCount}} Zeilen. Teile die Datei auf und importiere die Teile einzeln.',
    },
    workbook: {
      title: 'Speichere diese Tabelle als CSV',
      message:
        'Öffne sie in Excel, Numbers oder Google Tabellen, speichere sie als CSV (UTF-8) und wähle dann diese Datei.',
    },
    archive: {
      title: 'Entpacke diese Datei zuerst',
      message: 'Öffne sie in deiner Dateien-App und wähle dann eine CSV- oder JSON-Datei daraus.',
    },
    document: {
      title: 'Dokumente und Bilder lassen sich nicht importieren',
      message: 'Exportiere deinen Verlauf als CSV oder JSON und wähle dann diese Datei.',
    },
    notUtf8: {
      title: 'Diese Datei ist kein UTF-8-Text',
      message:
        'Zeichen wie µ würden falsch gelesen. Öffne die Datei in deiner Tabellen-App und speichere sie als CSV (UTF-8).',
    },
    empty: {
      title: 'Diese Datei enthält keine Einträge',
      message: 'Exportiere sie erneut oder wähle eine andere Datei.',
    },
    noTable: {
      title: 'Keine Tabelle gefunden',
      message:
        'Wähle eine CSV-Datei mit einer Datumsspalte und mindestens einer weiteren, etwa für Dosis oder Gewicht.',
    },
    invalidJson: {
      title: 'Diese Datei ist beschädigt',
      message:
        'Sie ist unvollständig oder wurde bearbeitet. Exportiere sie erneut und wähle die neue Datei.',
    },
    unknownJson: {
      title: 'Diese JSON-Datei wird nicht erkannt',
      message:
        'Halflight liest eigene JSON-Dateien und die von Shotsy. Wähle bei anderen Apps einen CSV-Export.',
    },
    newerFormat: {
      title: 'Dieses Backup braucht eine neuere Halflight-Version',
      message: 'Aktualisiere die App und wähle die Datei dann erneut.',
    },
    unsupportedExportTable: {
      title: 'Diese Tabelle lässt sich nicht einzeln importieren',
      message:
        'Wähle dose_logs.csv, weight_entries.csv oder check_ins.csv. Um alles wiederherzustellen, wähle ein JSON-Backup.',
    },
    unreadable: {
      title: 'Die Datei konnte nicht geöffnet werden',
      message: 'Falls sie in einer Cloud liegt, lade sie auf dieses Gerät und versuche es erneut.',
    },
  },
  mapping: {
    title: 'Zu deiner Datei',
    intro: 'Die Datei lässt einiges offen. Deine Antworten bestimmen, wie sie gelesen wird.',
    continue: 'Weiter',
    unanswered: 'Wähle eine Antwort, um fortzufahren.',
    columnsTitle: 'Spalten',
    unnamedColumn: 'Spalte {{number}}',
    unresolved: 'Ändere eine Spalte, um fortzufahren.',
  },
  questions: {
    columns: {
      noDate: 'Welche Spalte enthält das Datum?',
      noValues: 'Welche Spalten enthalten deine Dosen, Gewichtswerte oder Check-ins?',
      noAmount: 'Welche Spalte enthält die Menge?',
      repeatedRole: 'Nur eine Spalte kann „{{role}}“ sein. Welche ist es?',
      description: 'Tippe unten auf eine Spalte, um ihre Bedeutung zu ändern.',
    },
    example: 'Ein Wert in deiner Datei lautet „{{example}}“.',
    dateOrder: {
      title: 'Welches Datum ist mit {{example}} gemeint?',
      dayFirst: 'Tag, Monat, Jahr',
      monthFirst: 'Monat, Tag, Jahr',
      yearFirst: 'Jahr, Monat, Tag',
    },
    decimalSeparator: {
      title: 'Welche Zahl ist mit {{example}} gemeint?',
      decimals: 'Nach dem Zeichen folgen Dezimalstellen',
      thousands: 'Das Zeichen trennt Tausender',
    },
    compound: {
      title: 'Welcher Wirkstoff ist gemeint, wenn die Datei keinen nennt?',
      label: 'Wirkstoff',
    },
    doseUnit: {
      title: 'In welcher Einheit ist {{compound}} angegeben?',
      unnamedTitle: 'In welcher Einheit sind Dosen ohne Wirkstoffnamen angegeben?',
    },
    weightUnit: { title: 'In welcher Einheit ist das Gewicht angegeben?' },
    blankStatus: {
      title_one: '{{value}} Dosis ist nicht als gespritzt markiert. Hast du sie gespritzt?',
      title_other: '{{value}} Dosen sind nicht als gespritzt markiert. Hast du sie gespritzt?',
      taken: 'Ja, als gespritzt importieren',
      untaken: 'Nein, nicht importieren',
    },
  },
  roles: {
    ignored: 'Nicht importiert',
    date: 'Datum',
    time: 'Uhrzeit',
    meridiem: 'AM oder PM',
    compound: 'Wirkstoff',
    amount: 'Menge',
    compoundAmount: 'Menge dieses Wirkstoffs',
    doseUnit: 'Einheit der Dosis',
    equivalentMg: 'Dieselbe Menge in mg',
    site: 'Injektionsstelle',
    taken: 'Gespritzt oder nicht',
    skipped: 'Ausgelassen oder nicht',
    extra: 'Zusatzdosis oder nicht',
    note: 'Notiz',
    weight: 'Gewicht',
    weightUnit: 'Gewichtseinheit',
    mood: 'Stimmung, 1 bis 5',
    energy: 'Energie, 1 bis 5',
    appetite: 'Appetit, 1 bis 5',
    sideEffects: 'Liste der Nebenwirkungen',
    symptom: 'Stärke dieser Nebenwirkung',
    dayNote: 'Notiz zum Check-in',
  },
  preview: {
    title: 'Vorschau',
    confirm: 'Ins Tagebuch übernehmen',
    nothingNew: 'Keine neuen Einträge',
    changeMapping: 'Zuordnung ändern',
    diaryChanged: 'Dein Tagebuch hat sich geändert. Prüfe die Vorschau noch einmal.',
    firstPullPending:
      'Dein Tagebuch ist noch nicht ganz auf dieses Gerät geladen. Manche Duplikate werden daher eventuell nicht erkannt.',
    defaultTime_one: '{{value}} Eintrag hat keine Uhrzeit und erhält die Uhrzeit {{time}}.',
    defaultTime_other: '{{value}} Einträge haben keine Uhrzeit und erhalten die Uhrzeit {{time}}.',
    newCompounds_one: 'Wird als eigener Wirkstoff angelegt: {{names}}.',
    newCompounds_other: 'Werden als eigene Wirkstoffe angelegt: {{names}}.',
    truncatedNotes_one: '{{value}} Notiz wird auf {{length}} Zeichen gekürzt.',
    truncatedNotes_other: '{{value}} Notizen werden auf {{length}} Zeichen gekürzt.',
    overlapTitle: 'Zwei Pläne für denselben Wirkstoff',
    overlap:
      'Du hast schon einen Plan für {{names}}, und dieses Backup fügt einen weiteren hinzu. Beide zeigen Dosen an und senden Erinnerungen, bis du einen beendest.',
    samplesTitle: 'Einige der Einträge',
    checkIn: 'Check-in',
    showMore: 'Mehr anzeigen ({{value}})',
  },
  duplicateWrites: {
    title: 'Duplikate',
    include_one: '{{value}} Duplikat importieren',
    include_other: '{{value}} Duplikate importieren',
    description:
      'Einträge, die schon in deinem Tagebuch stehen oder sich in der Datei wiederholen, werden nur importiert, wenn du das einschaltest.',
  },
  deletedRecordWrites: {
    title: 'Seit diesem Backup gelöscht',
    include_one: '{{value}} gelöschten Eintrag wiederherstellen',
    include_other: '{{value}} gelöschte Einträge wiederherstellen',
    description: 'Was du gelöscht hast, bleibt gelöscht, solange du das nicht einschaltest.',
  },
  notImported: {
    title: 'Nicht importiert',
    columns_one: '{{value}} Spalte',
    columns_other: '{{value}} Spalten',
    untaken_one: '{{value}} nicht gespritzte Dosis',
    untaken_other: '{{value}} nicht gespritzte Dosen',
    untakenDescription: 'Laut Datei geplant, ausgelassen oder verpasst',
    unchanged_one: '{{value}} Eintrag, den du schon hast',
    unchanged_other: '{{value}} Einträge, die du schon hast',
    unchangedDescription: 'Im Tagebuch und im Backup gleich',
    newer_one: '{{value}} inzwischen bearbeiteter Eintrag',
    newer_other: '{{value}} inzwischen bearbeitete Einträge',
    newerDescription: 'Deine neuere Version bleibt erhalten',
    consent: 'Abo und Einwilligungen',
    consentDescription: 'Eine Datei aktiviert nie Pro, den Coach oder die Nutzungsstatistik',
  },
  rowErrors: {
    title_one: '{{value}} Eintrag lässt sich nicht importieren',
    title_other: '{{value}} Einträge lassen sich nicht importieren',
    line: 'Zeile {{line}}',
    entry: 'Eintrag {{line}}',
    unclosedQuote:
      'Ein Anführungszeichen steht falsch. Von hier bis einschließlich Zeile {{value}} wurde daher nichts gelesen.',
    otherTable:
      'Von hier bis einschließlich Zeile {{value}} steht eine weitere Tabelle. Importiere sie als eigene Datei.',
    extraCells: 'Die Zeile hat mehr Zellen als die Kopfzeile. Suche nach einem überzähligen Komma.',
    splitNumber: '„{{value}}“ ist auf zwei Spalten verteilt. Suche nach einem überzähligen Komma.',
    missingDate: 'Das Datum fehlt.',
    invalidDate: '„{{value}}“ ist kein gültiges, vollständiges Datum.',
    futureDate: 'Der Zeitpunkt liegt in der Zukunft.',
    invalidTime: '„{{value}}“ ist keine Uhrzeit.',
    missingCompound: 'Bei der Dosis fehlt der Wirkstoff.',
    invalidCompound: '„{{value}}“ ist nicht genau ein Wirkstoff mit genau einer Menge.',
    missingAmount: 'Bei der Dosis fehlt die Menge.',
    invalidAmount: '„{{value}}“ ist keine einzelne Mengenangabe.',
    amountOutOfRange:
      'Die Menge „{{value}}“ muss über 0 liegen und darf höchstens {{maxAmount}} betragen.',
    unknownUnit: 'Die Einheit „{{value}}“ wird nicht erkannt.',
    conflictingUnits: 'Der Eintrag hat zwei verschiedene Einheiten ({{value}}).',
    unknownStatus: 'Aus „{{value}}“ geht nicht hervor, ob die Dosis gespritzt wurde.',
    invalidWeight: '„{{value}}“ ist kein Gewicht.',
    weightOutOfRange: 'Das Gewicht {{value}} liegt nicht zwischen {{minWeight}} und {{maxWeight}}.',
    invalidRating: 'Die Bewertung „{{value}}“ ist keine ganze Zahl von 1 bis 5.',
    conflictingRatings: 'Zeile {{value}} enthält andere Bewertungen für denselben Tag.',
    invalidSeverity: 'Aus „{{value}}“ geht nicht hervor, ob du die Nebenwirkung hattest.',
    invalidRecord: 'Bei diesem Eintrag in „{{value}}“ fehlt ein Wert oder ist ungültig.',
  },
  done: {
    title: 'Ins Tagebuch übernommen',
    message: 'Falls etwas nicht stimmt, kannst du den Import hier rückgängig machen.',
    viewHistory: 'Verlauf ansehen',
    viewWeights: 'Gewicht ansehen',
    undo: 'Import zurücknehmen',
    undone: 'Import zurückgenommen',
  },
};
