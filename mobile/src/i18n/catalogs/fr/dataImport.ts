import type { Catalog } from '../catalog';

export const dataImport: Catalog['dataImport'] = {
  title: 'Importer',
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  pick: {
    title: 'Importez votre historique',
    message:
      'Ajoutez vos doses, pesées et bilans passés. Rien n’est enregistré avant votre confirmation.',
    sourcesTitle: 'Ce que vous pouvez importer',
    shotsy: { title: 'Shotsy', description: 'Son export CSV ou JSON' },
    spreadsheet: {
      title: 'Toute feuille de calcul',
      description: 'Au format CSV, avec une date par ligne',
    },
    scale: {
      title: 'Apps de balances',
      description: 'CSV de Withings, Renpho, Fitbit et d’autres',
    },
    backup: {
      title: 'Sauvegarde Halflight',
      description: 'Un export JSON restaure tout votre journal',
    },
  },
  busy: {
    reading: 'Lecture du fichier',
    importing: 'Ajout à votre journal',
    message: 'Un long historique peut prendre quelques secondes.',
  },
  refusals: {
    tooLarge: {
      title: 'Ce fichier est trop volumineux',
      message:
        'La limite est de {{megabytes}} Mo. Divisez-le en fichiers plus petits et importez-les un par un.',
    },
    tooManyRows: {
      title: 'Ce fichier contient trop de lignes',
      message:
        'La limite est de {{rowCount}} lignes. Divisez-le en fichiers plus petits et importez-les un par un.',
    },
    workbook: {
      title: 'Enregistrez ce classeur au format CSV',
      message:
        'Ouvrez-le dans Excel, Numbers ou Google Sheets, enregistrez-le au format CSV (UTF-8), puis choisissez ce fichier.',
    },
    archive: {
      title: 'Décompressez d’abord ce fichier',
      message:
        'Ouvrez-le dans votre app Fichiers, puis choisissez l’un des fichiers CSV ou JSON qu’il contient.',
    },
    document: {
      title: 'Les documents et les images ne peuvent pas être importés',
      message: 'Exportez votre historique en CSV ou JSON, puis choisissez ce fichier.',
    },
    notUtf8: {
      title: 'Ce fichier n’est pas du texte UTF-8',
      message:
        'Des symboles comme µ seraient mal lus. Ouvrez-le dans votre tableur et enregistrez-le au format CSV (UTF-8).',
    },
    empty: {
      title: 'Ce fichier ne contient aucune entrée',
      message: 'Exportez-le à nouveau ou choisissez un autre fichier.',
    },
    noTable: {
      title: 'Aucun tableau trouvé',
      message:
        'Choisissez un fichier CSV avec une colonne de date et au moins une autre, comme la dose ou le poids.',
    },
    invalidJson: {
      title: 'Ce fichier est endommagé',
      message:
        'Il a été tronqué ou modifié. Exportez-le à nouveau et choisissez le nouveau fichier.',
    },
    unknownJson: {
      title: 'Ce fichier JSON n’est pas reconnu',
      message:
        'Halflight lit ses propres fichiers JSON et ceux de Shotsy. Pour les autres apps, choisissez un export CSV.',
    },
    newerFormat: {
      title: 'Cette sauvegarde nécessite une version plus récente de Halflight',
      message: 'Mettez l’app à jour, puis choisissez à nouveau le fichier.',
    },
    unsupportedExportTable: {
      title: 'Ce tableau ne peut pas être importé seul',
      message:
        'Choisissez dose_logs.csv, weight_entries.csv ou check_ins.csv. Pour tout restaurer, choisissez une sauvegarde JSON.',
    },
    unreadable: {
      title: 'Impossible d’ouvrir le fichier',
      message: 'S’il est stocké dans le cloud, téléchargez-le sur ce téléphone et réessayez.',
    },
  },
  mapping: {
    title: 'Votre fichier',
    intro:
      'Certains détails du fichier restent à préciser. Vos réponses déterminent la façon dont il est lu.',
    continue: 'Continuer',
    unanswered: 'Choisissez une réponse pour continuer.',
    columnsTitle: 'Colonnes',
    unnamedColumn: 'Colonne {{number}}',
    unresolved: 'Modifiez une colonne pour continuer.',
  },
  questions: {
    columns: {
      noDate: 'Quelle colonne contient la date ?',
      noValues: 'Quelles colonnes contiennent vos doses, pesées ou bilans ?',
      noAmount: 'Quelle colonne contient la quantité ?',
      repeatedRole: 'Une seule colonne peut correspondre à « {{role}} ». Laquelle ?',
      description: 'Touchez une colonne ci-dessous pour changer sa signification.',
    },
    example: 'Votre fichier contient par exemple « {{example}} ».',
    dateOrder: {
      title: 'À quelle date correspond {{example}} ?',
      dayFirst: 'Jour, mois, année',
      monthFirst: 'Mois, jour, année',
      yearFirst: 'Année, mois, jour',
    },
    decimalSeparator: {
      title: 'À quel nombre correspond {{example}} ?',
      decimals: 'Les chiffres après le séparateur sont des décimales',
      thousands: 'C’est un séparateur de milliers',
    },
    compound: {
      title: 'De quelle substance s’agit-il quand le fichier n’en indique aucune ?',
      label: 'Substance',
    },
    doseUnit: {
      title: 'Quelle unité est utilisée pour {{compound}} ?',
      unnamedTitle: 'Quelle unité est utilisée pour les doses sans nom de substance ?',
    },
    weightUnit: { title: 'Quelle unité est utilisée pour le poids ?' },
    blankStatus: {
      title_one: '{{value}} dose n’est pas marquée comme injectée. L’avez-vous injectée ?',
      title_other:
        '{{value}} doses ne sont pas marquées comme injectées. Les avez-vous injectées ?',
      taken: 'Oui, importer comme injection faite',
      untaken: 'Non, ne pas importer',
    },
  },
  roles: {
    ignored: 'Non importée',
    date: 'Date',
    time: 'Heure',
    meridiem: 'AM ou PM',
    compound: 'Substance',
    amount: 'Quantité',
    compoundAmount: 'Quantité de cette substance',
    doseUnit: 'Unité de la dose',
    equivalentMg: 'Équivalent en mg',
    site: 'Site d’injection',
    taken: 'Injectée ou non',
    skipped: 'Sautée ou non',
    extra: 'Dose en plus ou non',
    note: 'Note',
    weight: 'Poids',
    weightUnit: 'Unité de poids',
    mood: 'Humeur, de 1 à 5',
    energy: 'Énergie, de 1 à 5',
    appetite: 'Appétit, de 1 à 5',
    sideEffects: 'Liste d’effets indésirables',
    symptom: 'Intensité de cet effet indésirable',
    dayNote: 'Note du bilan',
  },
  preview: {
    title: 'Aperçu',
    confirm: 'Ajouter à mon journal',
    nothingNew: 'Rien de nouveau à ajouter',
    changeMapping: 'Modifier la lecture du fichier',
    diaryChanged: 'Votre journal a changé. Vérifiez à nouveau l’aperçu.',
    firstPullPending:
      'Votre journal n’est pas entièrement téléchargé sur ce téléphone. Certains doublons peuvent donc passer inaperçus.',
    defaultTime_one: '{{value}} entrée n’a pas d’heure et sera enregistrée avec l’heure {{time}}.',
    defaultTime_other:
      '{{value}} entrées n’ont pas d’heure et seront enregistrées avec l’heure {{time}}.',
    newCompounds_one: 'Cette substance personnalisée sera créée : {{names}}.',
    newCompounds_other: 'Ces substances personnalisées seront créées : {{names}}.',
    truncatedNotes_one: '{{value}} note sera raccourcie à {{length}} caractères.',
    truncatedNotes_other: '{{value}} notes seront raccourcies à {{length}} caractères.',
    overlapTitle: 'Deux protocoles pour la même substance',
    overlap:
      'Vous avez déjà un protocole pour {{names}}, et cette sauvegarde en ajoute un autre. Les deux afficheront des doses et enverront des rappels jusqu’à ce que vous en arrêtiez un.',
    samplesTitle: 'Exemples d’entrées',
    checkIn: 'Bilan',
    showMore: 'Afficher plus ({{value}})',
  },
  duplicateWrites: {
    title: 'Doublons',
    include_one: 'Importer {{value}} doublon',
    include_other: 'Importer {{value}} doublons',
    description:
      'Les entrées déjà présentes dans votre journal ou répétées dans le fichier sont exclues, sauf si vous activez cette option.',
  },
  deletedRecordWrites: {
    title: 'Supprimées depuis cette sauvegarde',
    include_one: 'Restaurer {{value}} entrée supprimée',
    include_other: 'Restaurer {{value}} entrées supprimées',
    description: 'Ce que vous avez supprimé le reste, sauf si vous activez cette option.',
  },
  notImported: {
    title: 'Éléments exclus',
    columns_one: '{{value}} colonne',
    columns_other: '{{value}} colonnes',
    untaken_one: '{{value}} dose non injectée',
    untaken_other: '{{value}} doses non injectées',
    untakenDescription: 'Statut dans le fichier : prévue, sautée ou manquée',
    unchanged_one: '{{value}} entrée que vous avez déjà',
    unchanged_other: '{{value}} entrées que vous avez déjà',
    unchangedDescription: 'Même contenu dans votre journal et dans la sauvegarde',
    newer_one: '{{value}} entrée modifiée depuis',
    newer_other: '{{value}} entrées modifiées depuis',
    newerDescription: 'Votre version plus récente est conservée',
    consent: 'Abonnement et consentement',
    consentDescription:
      'Un fichier n’active jamais Pro, le Coach ni les statistiques d’utilisation',
  },
  rowErrors: {
    title_one: '{{value}} entrée ne peut pas être importée',
    title_other: '{{value}} entrées ne peuvent pas être importées',
    line: 'Ligne {{line}}',
    entry: 'Entrée {{line}}',
    unclosedQuote:
      'Un guillemet est mal placé : rien n’a été lu d’ici à la ligne {{value}} incluse.',
    otherTable:
      'Un autre tableau s’étend d’ici à la ligne {{value}}. Importez-le dans un fichier à part.',
    extraCells: 'Elle contient plus de cellules que l’en-tête. Cherchez une virgule en trop.',
    splitNumber:
      'La valeur « {{value}} » est répartie sur deux colonnes. Cherchez une virgule en trop.',
    missingDate: 'Il manque la date.',
    invalidDate: '« {{value}} » n’est pas une date valide et complète.',
    futureDate: 'La date et l’heure sont dans le futur.',
    invalidTime: '« {{value}} » n’est pas une heure valide.',
    missingCompound: 'La substance de la dose n’est pas indiquée.',
    invalidCompound: '« {{value}} » ne désigne pas une seule substance avec une seule quantité.',
    missingAmount: 'La quantité de la dose n’est pas indiquée.',
    invalidAmount: '« {{value}} » n’est pas une quantité unique.',
    amountOutOfRange:
      'La quantité « {{value}} » doit être supérieure à 0 et ne pas dépasser {{maxAmount}}.',
    unknownUnit: 'L’unité « {{value}} » n’est pas reconnue.',
    conflictingUnits: 'Elle contient deux unités différentes : {{value}}.',
    unknownStatus: '« {{value}} » n’indique pas si la dose a été injectée.',
    invalidWeight: '« {{value}} » n’est pas un poids.',
    weightOutOfRange: 'Le poids {{value}} n’est pas compris entre {{minWeight}} et {{maxWeight}}.',
    invalidRating: 'L’évaluation « {{value}} » n’est pas un nombre entier de 1 à 5.',
    conflictingRatings: 'La ligne {{value}} contient d’autres évaluations pour le même jour.',
    invalidSeverity: '« {{value}} » n’indique pas si vous avez eu cet effet indésirable.',
    invalidRecord: 'Cette entrée dans « {{value}} » a une valeur manquante ou non valide.',
  },
  done: {
    title: 'Ajouté à votre journal',
    message: 'Si quelque chose semble incorrect, vous pouvez annuler l’import ici.',
    viewHistory: 'Voir l’historique des doses',
    viewWeights: 'Voir les pesées',
    undo: 'Annuler l’import',
    undone: 'Import annulé',
  },
};
