import type { Catalog } from '../catalog';

export const levels: Catalog['levels'] = {
  title: 'Niveles',
  estimateLabel: 'Estimación, no medición',
  currentAmount: 'Cantidad estimada en el cuerpo, ahora',
  estimatedAmount: '{{value}} {{unit}}',
  dosesInUnit: 'Dosis en {{unit}}',
  span: {
    label: 'Periodo del gráfico',
    full: '45 días',
    week: '7 días',
  },
  legend: {
    logged: 'Dosis registradas',
    decay: 'Sin más dosis',
    projected: 'Con dosis programadas',
  },
  chartSummary:
    'Gráfico de la cantidad estimada de {{compound}} en el cuerpo, {{dates}}. Ahora es de {{current}} y el máximo hasta ahora fue de {{peak}}.',
  separateUnits:
    'Tus dosis están en {{units}}, que no se pueden convertir entre sí. Cada gráfico cuenta solo las dosis en su propia unidad, así que ninguno muestra el total.',
  conflict:
    'Este plan se modificó en dos dispositivos, así que sus dosis programadas quedan fuera. Puedes elegir el plan correcto en Inicio.',
  noCompounds: {
    title: 'Aún no hay niveles',
    message:
      'Crea un protocolo o registra una dosis para ver la cantidad estimada en el cuerpo a lo largo del tiempo.',
    createProtocol: 'Crear protocolo',
  },
  noDoses: {
    title: 'No hay dosis recientes',
    message:
      'Aquí aparecerá una estimación cuando haya una dosis de {{compound}} registrada o próxima.',
  },
  logDose: 'Registrar dosis',
  noHalfLife: {
    title: 'Añade una vida media y su fuente para ver una estimación',
    message:
      'Halflight no tiene una vida media para {{compound}}. Puede que figure en su prospecto o que tu farmacéutico la conozca.',
    action: 'Añadir vida media',
  },
  halfLife: {
    title: 'Vida media',
    value: 'Vida media: {{duration}}',
    userSource: 'Tu fuente: {{source}}',
    edit: 'Editar vida media',
    explanation:
      'El tiempo que tarda la cantidad en el cuerpo en reducirse a la mitad. Solo cambia tus estimaciones de nivel, nunca tu programación ni tus registros.',
    bundled: 'Valor de la app: {{duration}}',
    reset: 'Usar el valor de la app',
    save: 'Guardar vida media',
    saved: 'Vida media guardada',
  },
  method: {
    title: 'Cómo se estima',
    description: 'Un modelo sencillo de tus dosis registradas',
    modelTitle: 'El modelo',
    model:
      'Cada dosis que registras cuenta completa desde que te la aplicaste y luego se reduce a la mitad con cada vida media. La estimación suma lo que queda de todas.',
    formulaTitle: 'Lo que queda de una dosis',
    formula: 'cantidad × (1/2) ^ (tiempo transcurrido / vida media)',
    linesTitle: 'Las líneas',
    lines: {
      logged:
        'Hasta ahora, según todas las dosis que registraste, incluidas las anteriores al inicio del gráfico.',
      decay: 'Cómo baja la estimación desde ahora si no se registra nada más.',
      projected:
        'Suma las dosis futuras de tu propio plan. Las dosis atrasadas y las omitidas quedan fuera.',
    },
    limitsTitle: 'Sus limitaciones',
    limits: {
      absorption: {
        title: 'No considera la absorción',
        message:
          'Una inyección tarda en absorberse, así que el pico de la estimación llega antes y es más alto que el de tu cuerpo.',
      },
      variation: {
        title: 'Las vidas medias son promedios',
        message: 'La tuya puede variar según tu cuerpo, tu salud y el producto que uses.',
      },
      measurement: {
        title: 'No es un nivel en sangre',
        message:
          'Es una cantidad en la unidad de tus dosis y no dice nada sobre el efecto ni la seguridad.',
      },
      units: {
        title: 'Solo mg y mcg se suman entre sí',
        message:
          'Las dosis en UI, mL o unidades van en gráficos separados. Una dosis en mL o unidades cuenta como mg si indicaste su cantidad en mg.',
      },
    },
    warning:
      'No uses esta estimación para decidir cuándo ni cuánto aplicarte. Habla de tu tratamiento con tu profesional de salud.',
  },
};
