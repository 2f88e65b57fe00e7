import type { Catalog } from '../catalog';

export const account: Catalog['account'] = {
  signOut: {
    title: 'Abmelden',
    description: 'Entfernt dein Tagebuch von diesem Gerät',
    syncing: 'Letzte Änderungen werden noch synchronisiert',
    confirmTitle: 'Auf diesem Gerät abmelden?',
    confirmMessage:
      'Dein Tagebuch ist in deinem Konto gespeichert und nach der nächsten Anmeldung wieder da. Auf diesem Gerät erhältst du keine Erinnerungen mehr.',
    unsyncedTitle_one: '{{formattedCount}} Änderung würde verloren gehen',
    unsyncedTitle_other: '{{formattedCount}} Änderungen würden verloren gehen',
    unsyncedMessage_one:
      'Sie ist noch nicht in deinem Konto und wird beim Abmelden von diesem Gerät gelöscht. Um sie zu behalten, bleib angemeldet, bis sie synchronisiert ist.',
    unsyncedMessage_other:
      'Sie sind noch nicht in deinem Konto und werden beim Abmelden von diesem Gerät gelöscht. Um sie zu behalten, bleib angemeldet, bis sie synchronisiert sind.',
    unsyncedConfirm: 'Trotzdem abmelden',
    cancel: 'Angemeldet bleiben',
  },
  deletion: {
    title: 'Konto löschen',
    description: 'Löscht dein Tagebuch überall',
    heading: 'Das lässt sich nicht rückgängig machen',
    message:
      'Deine Pläne, Dosen und alle anderen Einträge werden aus deinem Konto und von diesem Gerät gelöscht. Auf deinen anderen Geräten geschieht das bei der nächsten Synchronisierung.',
    exportTitle: 'Vorher eine Kopie exportieren',
    exportDescription: 'Alle Einträge als CSV oder JSON',
    subscriptionTitle: 'Falls du ein Abo hast',
    subscriptionMessage:
      'Mit dem Löschen deines Kontos wird Halflight Pro nicht gekündigt. Das Abo läuft weiter, bis du es in dem Store kündigst, in dem du es abgeschlossen hast.',
    fieldLabel: 'Zum Bestätigen {{word}} eingeben',
    fieldError: 'Gib {{word}} in Großbuchstaben ein.',
    submit: 'Mein Konto löschen',
    failureTitle: 'Der Server hat die Löschung nicht bestätigt',
    failureMessage:
      'Auf diesem Gerät wurde nichts gelöscht. Prüfe deine Verbindung und versuche es erneut.',
    sessionExpired: 'Dein Konto wurde nicht gelöscht. Melde dich an und versuche es erneut.',
    done: 'Dein Konto wurde gelöscht',
  },
};
