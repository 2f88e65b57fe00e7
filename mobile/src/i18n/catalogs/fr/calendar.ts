import type { Catalog } from '../catalog';

export const calendar: Catalog['calendar'] = {
  title: 'Calendrier',
  view: 'Affichage du calendrier',
  week: { name: 'Semaine', previous: 'Semaine précédente', next: 'Semaine suivante' },
  month: { name: 'Mois', previous: 'Mois précédent', next: 'Mois suivant' },
  goToToday: 'Revenir à aujourd’hui',
  status: {
    taken: 'Injectée',
    missed: 'Manquée',
    upcoming: 'À venir',
    skipped: 'Sautée',
  },
  statusCount: {
    taken_one: '{{count}} dose injectée',
    taken_other: '{{count}} doses injectées',
    missed_one: '{{count}} dose manquée',
    missed_other: '{{count}} doses manquées',
    upcoming_one: '{{count}} dose à venir',
    upcoming_other: '{{count}} doses à venir',
    skipped_one: '{{count}} dose sautée',
    skipped_other: '{{count}} doses sautées',
  },
  day: {
    empty: 'Aucune dose ce jour',
    add: 'Ajouter',
    addLabel: 'Noter une dose le {{date}}',
  },
  comingUp: 'À venir',
  restOfWeek: 'Également cette semaine',
  entry: {
    unscheduled: 'Hors planning',
    countsFor: 'Compte pour le {{date}}',
    log: 'Noter',
    logLabel: 'Noter {{dose}}',
  },
  actions: {
    log: 'Noter la dose',
    move: 'Décaler cette dose et les suivantes',
    changeAmount: 'Modifier la quantité dès cette dose',
    skip: 'Sauter la dose',
    skipped: 'Dose sautée',
    unskip: 'Ne plus sauter la dose',
    unskipped: 'La dose n’est plus marquée comme sautée',
    openProtocol: 'Ouvrir le protocole',
  },
};
