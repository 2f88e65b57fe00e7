export const schedule = {
  stage: {
    daily: '{{amount}} every day',
    interval_one: '{{amount}} every {{count}} day',
    interval_other: '{{amount}} every {{count}} days',
    weekdays: '{{amount}} on {{weekdays}}',
    timesPerDay_one: '{{schedule}}, {{count}} time a day',
    timesPerDay_other: '{{schedule}}, {{count}} times a day (amount per dose)',
    amountWithEquivalent: '{{amount}} ({{equivalent}})',
    rest: 'Then {{duration}} of rest',
    from: 'From {{date}}',
  },
  progress: {
    notStarted: 'Starts {{date}}',
    complete: 'Plan complete',
    cycle: 'Cycle {{number}}',
    stage: 'Stage {{number}} of {{total}}',
    week: 'week {{number}} of {{total}}',
    ongoingWeek: 'week {{number}}',
    onlyStageWeek: 'Week {{number}} of {{total}}',
    onlyStageOngoing: 'Week {{number}} · ongoing',
    restWeek: 'rest week {{number}} of {{total}}',
  },
  amountUncertain: 'Amount to confirm',
  amountWarning: {
    muchHigher:
      '{{entered}} is at least 5 times the {{planned}} you had planned. Check the number and the unit.',
    muchLower:
      '{{entered}} is a fifth or less of the {{planned}} you had planned. Check the number and the unit.',
  },
  preview: {
    noDoses: 'No further doses.',
    alreadyLogged:
      'You already logged a dose on {{date}}. The next one falls on that day or earlier.',
    daysSinceLast_one: 'The next dose is {{count}} day after your last logged dose ({{date}}).',
    daysSinceLast_other: 'The next dose is {{count}} days after your last logged dose ({{date}}).',
  },
} as const;
