import type { Catalog } from '../catalog';

export const schedule: Catalog['schedule'] = {
  stage: {
    daily: '{{amount}} todos os dias',
    interval_one: '{{amount}} a cada {{count}} dia',
    interval_other: '{{amount}} a cada {{count}} dias',
    weekdays: '{{amount}} · {{weekdays}}',
    timesPerDay_one: '{{schedule}}, {{count}} vez ao dia',
    timesPerDay_other: '{{schedule}}, {{count}} vezes ao dia (quantidade por dose)',
    amountWithEquivalent: '{{amount}} ({{equivalent}})',
    rest: 'Depois, {{duration}} de descanso',
    from: 'A partir de {{date}}',
  },
  progress: {
    notStarted: 'Começa {{date}}',
    complete: 'Plano concluído',
    cycle: 'Ciclo {{number}}',
    stage: 'Etapa {{number}} de {{total}}',
    week: 'semana {{number}} de {{total}}',
    ongoingWeek: 'semana {{number}}',
    onlyStageWeek: 'Semana {{number}} de {{total}}',
    onlyStageOngoing: 'Semana {{number}} · sem prazo',
    restWeek: 'semana de descanso {{number}} de {{total}}',
  },
  amountUncertain: 'Quantidade a confirmar',
  amountWarning: {
    muchHigher:
      'Você informou {{entered}}, pelo menos 5 vezes a quantidade que tinha previsto ({{planned}}). Confira o número e a unidade.',
    muchLower:
      'Você informou {{entered}}, um quinto ou menos da quantidade que tinha previsto ({{planned}}). Confira o número e a unidade.',
  },
  preview: {
    noDoses: 'Não há mais doses.',
    alreadyLogged:
      'Você já registrou uma dose em {{date}}, e a próxima cai nesse mesmo dia ou antes.',
    daysSinceLast_one: 'A próxima dose é {{count}} dia após sua última dose registrada ({{date}}).',
    daysSinceLast_other:
      'A próxima dose é {{count}} dias após sua última dose registrada ({{date}}).',
  },
};
