import type { Catalog } from '../catalog';

export const dataImport: Catalog['dataImport'] = {
  title: 'Importar',
  chooseFile: 'Elegir archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  pick: {
    title: 'Trae tu historial',
    message: 'Añade dosis, pesajes y chequeos anteriores. No se guarda nada hasta que confirmes.',
    sourcesTitle: 'Qué puedes importar',
    shotsy: {
      title: 'Shotsy',
      description: 'Su exportación en CSV o JSON',
    },
    spreadsheet: {
      title: 'Cualquier hoja de cálculo',
      description: 'Guardada como CSV, con una fecha en cada fila',
    },
    scale: {
      title: 'Apps de básculas',
      description: 'CSV de Withings, Renpho, Fitbit y otras',
    },
    backup: {
      title: 'Copia de seguridad de Halflight',
      description: 'Una exportación JSON restaura todo tu diario',
    },
  },
  busy: {
    reading: 'Leyendo tu archivo',
    importing: 'Añadiendo a tu diario',
    message: 'Un historial largo puede tardar unos segundos.',
  },
  refusals: {
    tooLarge: {
      title: 'Este archivo es demasiado grande',
      message:
        'El límite es de {{megabytes}} MB. Divídelo en archivos más pequeños e importa cada uno.',
    },
    tooManyRows: {
      title: 'Este archivo tiene demasiadas filas',
      message:
        'El límite es de {{rowCount}} filas. Divídelo en archivos más pequeños e importa cada uno.',
    },
    workbook: {
      title: 'Guarda esta hoja de cálculo como CSV',
      message:
        'Ábrela en Excel, Numbers o Google Sheets, guárdala como CSV (UTF-8) y elige ese archivo.',
    },
    archive: {
      title: 'Primero descomprime este archivo',
      message: 'Ábrelo en tu app Archivos y elige uno de los archivos CSV o JSON que contiene.',
    },
    document: {
      title: 'No se pueden importar documentos ni imágenes',
      message: 'Exporta tu historial como CSV o JSON y elige ese archivo.',
    },
    notUtf8: {
      title: 'Este archivo no es texto UTF-8',
      message:
        'Símbolos como µ se leerían mal. Ábrelo en tu app de hojas de cálculo y guárdalo como CSV (UTF-8).',
    },
    empty: {
      title: 'Este archivo no tiene registros',
      message: 'Expórtalo de nuevo o elige otro archivo.',
    },
    noTable: {
      title: 'No se encontró ninguna tabla',
      message: 'Elige un archivo CSV con una columna de fecha y al menos otra, como dosis o peso.',
    },
    invalidJson: {
      title: 'Este archivo está dañado',
      message: 'Está incompleto o se editó. Expórtalo de nuevo y elige el archivo nuevo.',
    },
    unknownJson: {
      title: 'No se reconoce este archivo JSON',
      message:
        'Halflight lee su propio JSON y el de Shotsy. Para otras apps, elige una exportación CSV.',
    },
    newerFormat: {
      title: 'Esta copia requiere una versión más reciente de Halflight',
      message: 'Actualiza la app y vuelve a elegir el archivo.',
    },
    unsupportedExportTable: {
      title: 'Esta tabla no se puede importar por separado',
      message:
        'Elige dose_logs.csv, weight_entries.csv o check_ins.csv. Para restaurarlo todo, elige una copia de seguridad JSON.',
    },
    unreadable: {
      title: 'No se pudo abrir el archivo',
      message: 'Si está en la nube, descárgalo en este teléfono e inténtalo de nuevo.',
    },
  },
  mapping: {
    title: 'Sobre tu archivo',
    intro: 'El archivo no aclara algunos detalles. Tus respuestas deciden cómo se lee.',
    continue: 'Continuar',
    unanswered: 'Elige una respuesta para continuar.',
    columnsTitle: 'Columnas',
    unnamedColumn: 'Columna {{number}}',
    unresolved: 'Cambia una columna para continuar.',
  },
  questions: {
    columns: {
      noDate: '¿Qué columna contiene la fecha?',
      noValues: '¿Qué columnas contienen tus dosis, pesajes o chequeos?',
      noAmount: '¿Qué columna contiene la cantidad?',
      repeatedRole: 'Solo una columna puede ser “{{role}}”. ¿Cuál es?',
      description: 'Toca una columna de abajo para cambiar lo que significa.',
    },
    example: 'Uno de los valores de tu archivo es “{{example}}”.',
    dateOrder: {
      title: '¿Qué fecha es {{example}}?',
      dayFirst: 'Día, mes, año',
      monthFirst: 'Mes, día, año',
      yearFirst: 'Año, mes, día',
    },
    decimalSeparator: {
      title: '¿Qué número es {{example}}?',
      decimals: 'Los dígitos tras el separador son decimales',
      thousands: 'Es un separador de miles',
    },
    compound: {
      title: '¿De qué compuesto se trata cuando el archivo no indica ninguno?',
      label: 'Compuesto',
    },
    doseUnit: {
      title: '¿Qué unidad usa el archivo para {{compound}}?',
      unnamedTitle: '¿Qué unidad usa el archivo para las dosis sin nombre de compuesto?',
    },
    weightUnit: {
      title: '¿Qué unidad usa el archivo para el peso?',
    },
    blankStatus: {
      title_one: '{{value}} dosis no está marcada como aplicada. ¿Te la aplicaste?',
      title_other: '{{value}} dosis no están marcadas como aplicadas. ¿Te las aplicaste?',
      taken: 'Sí, importar con estado “Aplicada”',
      untaken: 'No, dejar fuera',
    },
  },
  roles: {
    ignored: 'No se importa',
    date: 'Fecha',
    time: 'Hora',
    meridiem: 'a. m. o p. m.',
    compound: 'Compuesto',
    amount: 'Cantidad',
    compoundAmount: 'Cantidad de este compuesto',
    doseUnit: 'Unidad de la dosis',
    equivalentMg: 'Equivalente en mg',
    site: 'Zona de inyección',
    taken: 'Aplicada o no',
    skipped: 'Omitida o no',
    extra: 'Dosis extra o no',
    note: 'Nota',
    weight: 'Peso',
    weightUnit: 'Unidad de peso',
    mood: 'Ánimo, de 1 a 5',
    energy: 'Energía, de 1 a 5',
    appetite: 'Apetito, de 1 a 5',
    sideEffects: 'Lista de efectos secundarios',
    symptom: 'Intensidad de este efecto secundario',
    dayNote: 'Nota del chequeo',
  },
  preview: {
    title: 'Vista previa',
    confirm: 'Añadir a mi diario',
    nothingNew: 'Nada nuevo que añadir',
    changeMapping: 'Cambiar cómo se lee el archivo',
    diaryChanged: 'Tu diario cambió. Vuelve a revisar la vista previa.',
    firstPullPending:
      'Tu diario no ha terminado de descargarse en este teléfono, así que podrían no detectarse algunos duplicados.',
    defaultTime_one:
      '{{value}} registro no tiene hora y se guardará con la predeterminada ({{time}}).',
    defaultTime_other:
      '{{value}} registros no tienen hora y se guardarán con la predeterminada ({{time}}).',
    newCompounds_one: 'Se añadirá como compuesto propio: {{names}}.',
    newCompounds_other: 'Se añadirán como compuestos propios: {{names}}.',
    truncatedNotes_one: '{{value}} nota se acortará a {{length}} caracteres.',
    truncatedNotes_other: '{{value}} notas se acortarán a {{length}} caracteres.',
    overlapTitle: 'Dos protocolos para el mismo compuesto',
    overlap:
      'Ya tienes un protocolo para {{names}} y esta copia añade otro. Ambos mostrarán dosis y enviarán recordatorios hasta que finalices uno.',
    samplesTitle: 'Algunos registros',
    checkIn: 'Chequeo',
    showMore: 'Ver más ({{value}})',
  },
  duplicateWrites: {
    title: 'Duplicados',
    include_one: 'Importar {{value}} duplicado',
    include_other: 'Importar {{value}} duplicados',
    description:
      'Los registros que ya están en tu diario o se repiten en el archivo quedan fuera, salvo que actives esta opción.',
  },
  deletedRecordWrites: {
    title: 'Eliminados después de esta copia',
    include_one: 'Restaurar {{value}} registro eliminado',
    include_other: 'Restaurar {{value}} registros eliminados',
    description: 'Lo que eliminaste sigue eliminado, salvo que actives esta opción.',
  },
  notImported: {
    title: 'Queda fuera',
    columns_one: '{{value}} columna',
    columns_other: '{{value}} columnas',
    untaken_one: '{{value}} dosis no aplicada',
    untaken_other: '{{value}} dosis no aplicadas',
    untakenDescription: 'Dosis previstas, omitidas u olvidadas según el archivo',
    unchanged_one: '{{value}} registro que ya tienes',
    unchanged_other: '{{value}} registros que ya tienes',
    unchangedDescription: 'Sin diferencias entre tu diario y la copia',
    newer_one: '{{value}} registro editado después',
    newer_other: '{{value}} registros editados después',
    newerDescription: 'Se conserva tu versión más reciente',
    consent: 'Suscripción y consentimiento',
    consentDescription: 'Un archivo nunca activa Pro, el Coach ni las estadísticas de uso',
  },
  rowErrors: {
    title_one: '{{value}} registro no se puede importar',
    title_other: '{{value}} registros no se pueden importar',
    line: 'Línea {{line}}',
    entry: 'Registro {{line}}',
    unclosedQuote:
      'Hay unas comillas fuera de lugar, así que no se leyó nada desde aquí hasta la línea {{value}}.',
    otherTable:
      'Hay otra tabla desde aquí hasta la línea {{value}}. Impórtala como un archivo aparte.',
    extraCells: 'Tiene más celdas que el encabezado. Revisa si sobra una coma.',
    splitNumber: '“{{value}}” está dividido en dos columnas. Revisa si sobra una coma.',
    missingDate: 'Falta la fecha.',
    invalidDate: '“{{value}}” no es una fecha válida y completa.',
    futureDate: 'La fecha y la hora están en el futuro.',
    invalidTime: '“{{value}}” no es una hora del día.',
    missingCompound: 'La dosis no tiene compuesto.',
    invalidCompound: '“{{value}}” no es un solo compuesto con una sola cantidad.',
    missingAmount: 'La dosis no tiene cantidad.',
    invalidAmount: '“{{value}}” no es una sola cantidad.',
    amountOutOfRange: 'La cantidad “{{value}}” debe ser mayor que 0 y no superar {{maxAmount}}.',
    unknownUnit: 'No se reconoce la unidad “{{value}}”.',
    conflictingUnits: 'Tiene dos unidades distintas: {{value}}.',
    unknownStatus: '“{{value}}” no indica si la dosis se aplicó.',
    invalidWeight: '“{{value}}” no es un valor de peso.',
    weightOutOfRange: 'El peso {{value}} no está entre {{minWeight}} y {{maxWeight}}.',
    invalidRating: 'La valoración “{{value}}” no es un número entero de 1 a 5.',
    conflictingRatings: 'La línea {{value}} tiene otras valoraciones para el mismo día.',
    invalidSeverity: '“{{value}}” no indica si tuviste el efecto secundario.',
    invalidRecord: 'Este registro de “{{value}}” tiene un valor ausente o no válido.',
  },
  done: {
    title: 'Añadido a tu diario',
    message: 'Si algo no se ve bien, puedes deshacer la importación aquí.',
    viewHistory: 'Ver historial de dosis',
    viewWeights: 'Ver pesajes',
    undo: 'Deshacer importación',
    undone: 'Importación deshecha',
  },
};
