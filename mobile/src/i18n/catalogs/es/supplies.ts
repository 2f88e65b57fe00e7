import type { Catalog } from '../catalog';

export const supplies: Catalog['supplies'] = {
  title: 'Suministros',
  add: 'Añadir pluma o vial',
  addShort: 'Añadir',
  addFor: 'Añadir pluma o vial de {{compound}}',
  kinds: {
    pen: 'Pluma',
    singleUsePen: 'Pluma monodosis',
    vial: 'Vial',
  },
  names: {
    pen: 'Pluma, {{amount}} en total',
    singleUsePen: 'Pluma monodosis de {{amount}}',
    vial: 'Vial de {{amount}}',
  },
  status: {
    unopened: 'Sin abrir',
    open: 'En uso',
    finished: 'Terminado',
  },
  unopenedCount_one: '{{count}} sin abrir',
  unopenedCount_other: '{{count}} sin abrir',
  pastDiscardCount_one: 'Pasó la fecha de desecho',
  pastDiscardCount_other: '{{count}} tras fecha de desecho',
  amountLeft: 'Restante: {{amount}}',
  nothingLeft: 'No queda nada por usar',
  openedOn: 'Apertura: {{date}}',
  discardOn: 'Desecho: {{date}}',
  finishedOn: 'Se terminó el {{date}}',
  lot: 'Lote {{lotNumber}}',
  empty: {
    title: 'Entérate de cuándo se acaban',
    message:
      'Añade tus plumas y viales. Cada dosis que registras se descuenta, y Halflight te avisa dos semanas antes de que se acaben.',
  },
  finished: {
    title: 'Terminados',
    count_one: '{{count}} pluma o vial',
    count_other: '{{count}} plumas y viales',
    emptyTitle: 'Aún no se ha terminado nada',
    emptyMessage:
      'Las plumas y los viales pasan aquí cuando se vacían o los marcas como terminados.',
  },
  forecast: {
    dosesLeft: 'Dosis restantes',
    runsOut: 'Se acaba el',
    low: 'Queda poco',
    insufficient: 'No alcanza',
    asScheduled: 'Según el plan',
    doseCount_one: 'Queda {{count}} dosis',
    doseCount_other: 'Quedan {{count}} dosis',
    runsOutOn: 'Se acaba el {{date}}',
    covered_one: 'Suficiente para {{count}} dosis programada en los próximos {{months}} meses.',
    covered_other:
      'Suficiente para las {{count}} dosis programadas en los próximos {{months}} meses.',
    unscheduled: 'No hay dosis programadas, así que no se puede prever cuándo se acaba.',
    conflict:
      'Este plan se modificó en dos dispositivos. Puedes elegir el plan correcto en Inicio.',
    uncounted: 'No se pueden contar las dosis restantes',
    unitMismatch:
      'Tu plan está en {{doseUnit}} y un suministro está en {{supplyUnit}}. Halflight no hace esa conversión.',
    equivalentMgMissing:
      'Tu plan está en {{doseUnit}} y un suministro está en {{supplyUnit}}. Si la etiqueta o tu receta indica la dosis en mg, anota ese valor en el plan.',
    explanation:
      'Se calcula con las dosis que registraste y la programación que anotaste. La fecha en que se acaba es la de la primera dosis programada que tus suministros no cubren.',
  },
  notices: {
    lowTitle: '{{compound}} se está acabando',
    low_one: 'Queda {{count}} dosis. No hay suficiente para la dosis del {{date}}.',
    low_other: 'Quedan {{count}} dosis. No hay suficiente para la dosis del {{date}}.',
    outTitle: 'No hay {{compound}} para tu próxima dosis',
    out: 'Ninguno de tus suministros cubre la dosis del {{date}}.',
    discardTitle: '{{compound}} llegó a su fecha de desecho',
    discard_one: 'Fijaste el {{date}} como fecha de desecho de {{count}} pluma o vial.',
    discard_other: 'Fijaste el {{date}} como fecha de desecho de {{count}} plumas o viales.',
    viewSupplies: 'Ver suministros',
    viewSupply: 'Ver suministro',
  },
  labelCheck: {
    title: 'Compara tu plan con la etiqueta',
    message:
      'Este vial es nuevo y tu plan de {{compound}} está en {{unit}}. Si la concentración del vial no es la misma que antes, el mismo volumen es una dosis distinta. Si tienes dudas, consulta a tu farmacéutico o a quien te lo recetó.',
    viewPlan: 'Ver plan',
    dismiss: 'Ya lo revisé',
  },
  detail: {
    remaining: 'Restante de un total de {{amount}}',
    edit: 'Editar suministro',
    open: 'Marcar como abierto',
    opened: 'Marcado como abierto',
    finish: 'Marcar como terminado',
    markedFinished: 'Marcado como terminado',
    restore: 'Marcar como no terminado',
    restored: 'Marcado como no terminado',
    delete: 'Eliminar suministro',
    deleted: 'Suministro eliminado. Tus dosis se conservan.',
    logs: 'Dosis de este suministro',
    noLogs: 'Aún no hay dosis. Aparecerán aquí a medida que las registres.',
    showMore: 'Ver más',
    overdrawn: 'Las dosis de abajo suman más que el total que indicaste.',
    uncounted_one: '{{count}} dosis no se descuenta porque no se registró en {{unit}}.',
    uncounted_other: '{{count}} dosis no se descuentan porque no se registraron en {{unit}}.',
    pastDiscardDate:
      'Ya no cuenta para tus dosis restantes. Márcalo como terminado para quitar el aviso de Inicio.',
  },
  form: {
    addTitle: 'Añadir suministro',
    compound: 'Compuesto',
    compoundRequired: 'Elige un compuesto.',
    kind: 'Tipo',
    kindHints: {
      pen: 'Contiene varias dosis.',
      singleUsePen:
        'Contiene una dosis. Cuenta como usada cuando registras una dosis de la misma cantidad.',
      vial: 'Contiene dosis que extraes con una jeringa.',
    },
    totalAmount: 'Total por pluma o vial',
    totalAmountHint: 'Copia el total de la etiqueta, no la cantidad por dosis ni por mL.',
    count: 'Cuántos',
    openedDate: 'Apertura',
    openedDateHint_one: 'Opcional. Si no la indicas, se abre con la primera dosis que registres.',
    openedDateHint_other: 'Opcional. Solo vale para el primero.',
    discardDate: 'Fecha de desecho',
    discardDateHint_one: 'Opcional. Deja de contar después de este día.',
    discardDateHint_other: 'Opcional. Ninguno cuenta después de este día.',
    clear: {
      openedDate: 'Borrar la fecha de apertura',
      discardDate: 'Borrar la fecha de desecho',
    },
    discardBeforeOpened: 'Elige una fecha igual o posterior a la de apertura.',
    earlierLogs_one: 'Descontar {{count}} dosis registrada desde entonces',
    earlierLogs_other: 'Descontar las {{count}} dosis registradas desde entonces',
    lotNumber: 'Número de lote',
    save_one: 'Guardar suministro',
    save_other: 'Guardar {{count}} suministros',
    saveChanges: 'Guardar cambios',
    added_one: 'Suministro añadido',
    added_other: '{{count}} suministros añadidos',
    saved: 'Suministro guardado',
  },
  field: {
    label: 'Suministro usado',
    labelFor: 'Suministro usado para {{compound}}',
    none: 'Ningún suministro registrado',
    noAmountHint: 'Se elige un suministro cuando indicas la cantidad.',
    noMatchHint: 'Ninguno de tus suministros coincide con esta cantidad, unidad y fecha.',
    openingHint: 'Con esta dosis se abre uno nuevo.',
    remainingHint: 'Restante antes de esta dosis: {{amount}}.',
    mismatch: {
      pastDiscardDate:
        'Esta dosis es posterior a la fecha de desecho que fijaste para este suministro.',
      otherUnit:
        'Este suministro está en {{unit}}, así que no se le puede descontar esta cantidad.',
      otherAmount: 'Esta pluma monodosis contiene {{total}}, que no es la cantidad que indicaste.',
      notEnough: 'Según tus registros, este suministro ya solo contiene {{remaining}}.',
    },
  },
  missedDoses: {
    title: 'Descontar de mis suministros',
    description:
      'Cada dosis se descuenta de una pluma o un vial compatible que tenías en esa fecha.',
  },
  notification: {
    supplyLow: {
      title: 'Un suministro se está acabando',
      body: 'Abre Halflight para ver cuándo se acaba.',
      detailedBody: '{{compounds}}: abre Halflight para ver cuándo se acaba el suministro.',
    },
    supplyDiscard: {
      title: 'Llegó una fecha de desecho',
      body: 'Abre Halflight para ver de qué suministro se trata.',
      detailedBody: '{{compounds}}: abre Halflight para ver de qué suministro se trata.',
    },
  },
};
