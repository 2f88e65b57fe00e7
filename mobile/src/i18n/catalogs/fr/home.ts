import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  header: {
    history: 'Historique',
    reminders: 'Rappels',
    settings: 'Réglages',
  },
  empty: {
    title: 'Pas encore de protocole',
    message:
      'Saisissez le plan que vous suivez. Halflight s’en sert pour créer votre calendrier et vos rappels.',
    createProtocol: 'Créer un protocole',
    importTitle: 'Importez votre historique',
    importDescription: 'Depuis une autre app ou un tableur',
  },
  dose: {
    dueToday: 'Prévue aujourd’hui, {{time}}',
    dueSince: 'Était prévue à {{time}}',
    dueSinceYesterday: 'Était prévue hier à {{time}}',
    next: 'Prochaine dose',
    lastTaken: 'Dernière injection le {{date}}',
    lastTakenToday: 'Dernière injection aujourd’hui à {{time}}',
    lastTakenYesterday: 'Dernière injection hier à {{time}}',
    neverTaken: 'Pas encore de dose notée',
    log: 'Noter la dose',
    logTogether_one: 'Noter {{count}} dose',
    logTogether_other: 'Noter {{count}} doses',
    skip: 'Sauter',
    move: 'Décaler',
    moreActions: 'Autres actions pour {{dose}}',
  },
  noSchedule: {
    title: 'Aucune dose prévue',
    message: 'Vos protocoles sont en pause, arrêtés ou achevés.',
  },
  missed: {
    review: 'Voir les doses manquées',
    summary_one: '{{count}} dose depuis {{duration}}',
    summary_other: '{{count}} doses depuis {{duration}}',
  },
  logUnscheduled: 'Noter une dose hors planning',
  level: '{{compound}} : niveau',
};
