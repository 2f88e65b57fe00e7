import type { Catalog } from '../catalog';

export const schedule: Catalog['schedule'] = {
  stage: {
    daily: '{{amount}} todos los días',
    interval_one: '{{amount}} cada {{count}} día',
    interval_other: '{{amount}} cada {{count}} días',
    weekdays: '{{amount}} cada {{weekdays}}',
    timesPerDay_one: '{{schedule}}, {{count}} vez al día',
    timesPerDay_other: '{{schedule}}, {{count}} veces al día (cantidad por dosis)',
    amountWithEquivalent: '{{amount}} ({{equivalent}})',
    rest: 'Luego, {{duration}} de descanso',
    from: 'A partir del {{date}}',
  },
  progress: {
    notStarted: 'Empieza el {{date}}',
    complete: 'Plan completado',
    cycle: 'Ciclo {{number}}',
    stage: 'Etapa {{number}} de {{total}}',
    week: 'semana {{number}} de {{total}}',
    ongoingWeek: 'semana {{number}}',
    onlyStageWeek: 'Semana {{number}} de {{total}}',
    onlyStageOngoing: 'Semana {{number}} · sin fecha final',
    restWeek: 'semana de descanso {{number}} de {{total}}',
  },
  amountUncertain: 'Cantidad por confirmar',
  amountWarning: {
    muchHigher:
      'Indicaste {{entered}}, al menos 5 veces la cantidad que tenías prevista ({{planned}}). Revisa el número y la unidad.',
    muchLower:
      'Indicaste {{entered}}, una quinta parte o menos de la cantidad que tenías prevista ({{planned}}). Revisa el número y la unidad.',
  },
  preview: {
    noDoses: 'No hay más dosis.',
    alreadyLogged: 'Ya registraste una dosis el {{date}}. La próxima cae ese mismo día o antes.',
    daysSinceLast_one:
      'La próxima dosis es {{count}} día después de tu última dosis registrada ({{date}}).',
    daysSinceLast_other:
      'La próxima dosis es {{count}} días después de tu última dosis registrada ({{date}}).',
  },
};
