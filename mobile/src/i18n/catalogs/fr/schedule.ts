import type { Catalog } from '../catalog';

export const schedule: Catalog['schedule'] = {
  stage: {
    daily: '{{amount}} chaque jour',
    interval_one: '{{amount}} à {{count}} jour d’intervalle',
    interval_other: '{{amount}} tous les {{count}} jours',
    weekdays: '{{amount}} chaque {{weekdays}}',
    timesPerDay_one: '{{schedule}}, {{count}} fois par jour',
    timesPerDay_other: '{{schedule}}, {{count}} fois par jour (quantité par dose)',
    amountWithEquivalent: '{{amount}} ({{equivalent}})',
    rest: 'Puis {{duration}} de repos',
    from: 'À partir du {{date}}',
  },
  progress: {
    notStarted: 'Commence le {{date}}',
    complete: 'Plan achevé',
    cycle: 'Cycle {{number}}',
    stage: 'Étape {{number}} sur {{total}}',
    week: 'semaine {{number}} sur {{total}}',
    ongoingWeek: 'semaine {{number}}',
    onlyStageWeek: 'Semaine {{number}} sur {{total}}',
    onlyStageOngoing: 'Semaine {{number}} · en continu',
    restWeek: 'semaine de repos {{number}} sur {{total}}',
  },
  amountUncertain: 'Quantité à confirmer',
  amountWarning: {
    muchHigher:
      'La quantité saisie ({{entered}}) représente au moins 5 fois celle que vous aviez prévue ({{planned}}). Vérifiez le nombre et l’unité.',
    muchLower:
      'La quantité saisie ({{entered}}) représente un cinquième ou moins de celle que vous aviez prévue ({{planned}}). Vérifiez le nombre et l’unité.',
  },
  preview: {
    noDoses: 'Aucune autre dose.',
    alreadyLogged:
      'Vous avez déjà noté une dose le {{date}}, et la prochaine est prévue ce même jour ou avant.',
    daysSinceLast_one:
      'La prochaine dose est prévue {{count}} jour après votre dernière dose notée ({{date}}).',
    daysSinceLast_other:
      'La prochaine dose est prévue {{count}} jours après votre dernière dose notée ({{date}}).',
  },
};
