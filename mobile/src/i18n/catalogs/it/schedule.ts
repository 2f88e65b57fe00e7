import type { Catalog } from '../catalog';

export const schedule: Catalog['schedule'] = {
  stage: {
    daily: '{{amount}} ogni giorno',
    interval_one: '{{amount}} ogni {{count}} giorno',
    interval_other: '{{amount}} ogni {{count}} giorni',
    weekdays: '{{amount}} ogni {{weekdays}}',
    timesPerDay_one: '{{schedule}}, {{count}} volta al giorno',
    timesPerDay_other: '{{schedule}}, {{count}} volte al giorno (quantità per dose)',
    amountWithEquivalent: '{{amount}} ({{equivalent}})',
    rest: 'Poi {{duration}} di riposo',
    from: 'Dal giorno {{date}}',
  },
  progress: {
    notStarted: 'Inizia {{date}}',
    complete: 'Piano completato',
    cycle: 'Ciclo {{number}}',
    stage: 'Fase {{number}} di {{total}}',
    week: 'settimana {{number}} di {{total}}',
    ongoingWeek: 'settimana {{number}}',
    onlyStageWeek: 'Settimana {{number}} di {{total}}',
    onlyStageOngoing: 'Settimana {{number}} · fase continua',
    restWeek: 'settimana di riposo {{number}} di {{total}}',
  },
  amountUncertain: 'Quantità da confermare',
  amountWarning: {
    muchHigher:
      'La quantità inserita ({{entered}}) è almeno 5 volte quella che avevi previsto ({{planned}}). Controlla il numero e l’unità.',
    muchLower:
      'La quantità inserita ({{entered}}) è un quinto o meno di quella che avevi previsto ({{planned}}). Controlla il numero e l’unità.',
  },
  preview: {
    noDoses: 'Nessun’altra dose.',
    alreadyLogged:
      'Hai già registrato una dose in data {{date}}. La prossima è prevista lo stesso giorno o prima.',
    daysSinceLast_one:
      'La prossima dose è prevista {{count}} giorno dopo l’ultima registrata ({{date}}).',
    daysSinceLast_other:
      'La prossima dose è prevista {{count}} giorni dopo l’ultima registrata ({{date}}).',
  },
};
