import type { Catalog } from '../catalog';

export const schedule: Catalog['schedule'] = {
  stage: {
    daily: '{{amount}} jeden Tag',
    interval_one: '{{amount}} im Abstand von {{count}} Tag',
    interval_other: '{{amount}} alle {{count}} Tage',
    weekdays: '{{amount}} jeden {{weekdays}}',
    timesPerDay_one: '{{schedule}}, {{count}}-mal am Tag',
    timesPerDay_other: '{{schedule}}, {{count}}-mal am Tag (Menge je Dosis)',
    amountWithEquivalent: '{{amount}} ({{equivalent}})',
    rest: 'Danach {{duration}} Ruhezeit',
    from: 'Ab {{date}}',
  },
  progress: {
    notStarted: 'Beginnt am {{date}}',
    complete: 'Plan abgeschlossen',
    cycle: 'Zyklus {{number}}',
    stage: 'Phase {{number}} von {{total}}',
    week: 'Woche {{number}} von {{total}}',
    ongoingWeek: 'Woche {{number}}',
    onlyStageWeek: 'Woche {{number}} von {{total}}',
    onlyStageOngoing: 'Woche {{number}} · fortlaufend',
    restWeek: 'Ruhewoche {{number}} von {{total}}',
  },
  amountUncertain: 'Menge unbestätigt',
  amountWarning: {
    muchHigher:
      'Deine Eingabe ({{entered}}) ist mindestens das Fünffache der bisher geplanten Menge ({{planned}}). Prüfe Zahl und Einheit.',
    muchLower:
      'Deine Eingabe ({{entered}}) ist höchstens ein Fünftel der bisher geplanten Menge ({{planned}}). Prüfe Zahl und Einheit.',
  },
  preview: {
    noDoses: 'Keine weiteren Dosen.',
    alreadyLogged:
      'Für den {{date}} hast du schon eine Dosis eingetragen. Die nächste fällt auf denselben oder einen früheren Tag.',
    daysSinceLast_one:
      'Die nächste Dosis liegt {{count}} Tag nach deiner letzten eingetragenen Dosis ({{date}}).',
    daysSinceLast_other:
      'Die nächste Dosis liegt {{count}} Tage nach deiner letzten eingetragenen Dosis ({{date}}).',
  },
};
