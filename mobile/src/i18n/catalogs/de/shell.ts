import type { Catalog } from '../catalog';

export const shell: Catalog['shell'] = {
  tabs: {
    index: 'Start',
    calendar: 'Kalender',
    levels: 'Spiegel',
    'check-in': 'Check-in',
    insights: 'Analyse',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht konnte nicht angezeigt werden. Alles, was du gespeichert hast, ist noch in deinem Tagebuch.',
  },
  startupFailure: {
    title: 'Dein Tagebuch konnte nicht geöffnet werden',
    message:
      'Nichts wurde geändert oder gelöscht. Versuche es erneut und starte dein Gerät neu, falls das Problem bleibt. Lösche die App nicht: Noch nicht synchronisierte Änderungen liegen nur auf diesem Gerät.',
    storageFullMessage:
      'Halflight braucht etwas freien Speicherplatz, um dein Tagebuch zu öffnen. Nichts wurde geändert oder gelöscht. Gib Speicherplatz frei, ohne die App zu löschen, und versuche es erneut.',
  },
  notFound: {
    header: 'Nicht gefunden',
    title: 'Dieser Inhalt ist nicht mehr da',
    message: 'Vielleicht wurde er auf diesem oder einem anderen Gerät gelöscht.',
    action: 'Zur Startseite',
  },
};
