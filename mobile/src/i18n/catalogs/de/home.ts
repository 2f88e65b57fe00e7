import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  header: {
    history: 'Verlauf',
    reminders: 'Erinnerungen',
    settings: 'Einstellungen',
  },
  empty: {
    title: 'Noch keine Pläne',
    message:
      'Gib den Plan ein, dem du folgst. Halflight erstellt daraus deinen Kalender und deine Erinnerungen.',
    createProtocol: 'Plan erstellen',
    importTitle: 'Verlauf übernehmen',
    importDescription: 'Aus einer anderen App oder einer Tabelle',
  },
  dose: {
    dueToday: 'Heute fällig, {{time}}',
    dueSince: 'Fällig seit {{time}}',
    dueSinceYesterday: 'Fällig seit gestern, {{time}}',
    next: 'Nächste Dosis',
    lastTaken: 'Zuletzt gespritzt am {{date}}',
    lastTakenToday: 'Zuletzt gespritzt: heute, {{time}}',
    lastTakenYesterday: 'Zuletzt gespritzt: gestern, {{time}}',
    neverTaken: 'Noch keine Dosis eingetragen',
    log: 'Eintragen',
    logTogether_one: '{{count}} Dosis eintragen',
    logTogether_other: '{{count}} Dosen eintragen',
    skip: 'Auslassen',
    move: 'Verschieben',
    moreActions: 'Weitere Aktionen für {{dose}}',
  },
  noSchedule: {
    title: 'Keine Dosis geplant',
    message: 'Deine Pläne sind pausiert, beendet oder abgeschlossen.',
  },
  missed: {
    review: 'Verpasste Dosen prüfen',
    summary_one: '{{count}} Dosis · letzte {{duration}}',
    summary_other: '{{count}} Dosen · letzte {{duration}}',
  },
  logUnscheduled: 'Ungeplante Dosis eintragen',
  level: 'Spiegel von {{compound}}',
};
