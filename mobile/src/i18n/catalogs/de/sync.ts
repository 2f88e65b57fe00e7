import type { Catalog } from '../catalog';

export const sync: Catalog['sync'] = {
  title: 'Synchronisierung',
  status: {
    upToDate: {
      title: 'Alles aktuell',
      message:
        'Dein Tagebuch ist in deinem Konto gespeichert. Melde dich auf einem anderen Gerät an, um es dort zu sehen.',
    },
    syncing: {
      title: 'Wird synchronisiert',
      message:
        'Du kannst dein Tagebuch weiter nutzen, während es in deinem Konto gespeichert wird.',
    },
    changesFailed: {
      title: 'Bitte prüfen',
      message:
        'Der Server hat nicht alles angenommen. Der Rest deines Tagebuchs wird wie gewohnt synchronisiert.',
    },
    offline: {
      title: 'Offline',
      message:
        'Deine Einträge bleiben auf diesem Gerät gespeichert. Die Synchronisierung geht weiter, sobald du wieder online bist.',
    },
    serverUnavailable: {
      title: 'Server nicht erreichbar',
      message: 'Deine Einträge bleiben auf diesem Gerät gespeichert. Halflight versucht es weiter.',
    },
    updateRequired: {
      title: 'Zum Synchronisieren Halflight aktualisieren',
      message:
        'Dein Tagebuch enthält Einträge aus einer neueren App-Version. Bis zum Update bleiben neue Einträge auf diesem Gerät, und Änderungen von deinen anderen Geräten erscheinen hier nicht.',
    },
    storageFull: {
      title: 'Der Gerätespeicher ist voll',
      message:
        'Änderungen von deinen anderen Geräten lassen sich hier erst speichern, wenn du Speicherplatz freigibst.',
    },
    unexpected: {
      title: 'Synchronisierung nicht abgeschlossen',
      message: 'Deine Einträge bleiben auf diesem Gerät gespeichert. Halflight versucht es weiter.',
    },
  },
  lastSynced: 'Zuletzt synchronisiert',
  neverSynced: 'Noch nie',
  waitingChanges: 'Offene Änderungen',
  noWaitingChanges: 'Keine',
  syncNow: 'Jetzt synchronisieren',
  firstPull: {
    title: 'Dein Tagebuch wird geladen',
    starting: 'In deinem Konto wird nach Einträgen gesucht.',
    progress_one: 'Bisher {{formattedCount}} Eintrag',
    progress_other: 'Bisher {{formattedCount}} Einträge',
    interruptedTitle: 'Dein Tagebuch ist noch nicht da',
    offline: 'Dieses Gerät ist offline. Der Download geht weiter, sobald du wieder online bist.',
    failed:
      'Der Download wurde nicht abgeschlossen. Dein Konto ist unverändert, und Halflight versucht es weiter.',
    logDose: 'Dosis eintragen',
  },
  failed: {
    bannerTitle_one: '{{formattedCount}} Änderung nicht synchronisiert',
    bannerTitle_other: '{{formattedCount}} Änderungen nicht synchronisiert',
    bannerMessage_one: 'Sie ist nur auf diesem Gerät gespeichert.',
    bannerMessage_other: 'Sie sind nur auf diesem Gerät gespeichert.',
    review: 'Prüfen',
    title: 'Nur auf diesem Gerät',
    accountFull:
      'Dein Konto hat das Limit von {{limit}} Einträgen erreicht. Lösche einige, die du nicht mehr brauchst, und versuche es erneut.',
    hidden_one: '{{formattedCount}} weitere Änderung wurde nicht synchronisiert.',
    hidden_other: '{{formattedCount}} weitere Änderungen wurden nicht synchronisiert.',
    deleted: 'Gelöscht',
    retry: 'Erneut senden',
    retryAll: 'Alle senden',
    discard: 'Verwerfen',
    editLabel: '{{name}} bearbeiten',
    retryLabel: '{{name}} erneut senden',
    discardLabel: '{{name}} verwerfen',
    discardTitle: 'Diese Änderung verwerfen?',
    discardMessage:
      'Deine Änderung an „{{name}}“ wird von diesem Gerät entfernt. Gibt es in deinem Konto eine frühere Version, kommt sie mit der nächsten Synchronisierung zurück.',
    discardConfirm: 'Änderung verwerfen',
  },
  entities: {
    setting: 'Einstellung',
    compound: 'Wirkstoff',
    protocol: 'Plan',
    protocolStatusChange: 'Planstatus',
    protocolCompound: 'Wirkstoff in einem Plan',
    scheduleRevision: 'Zeitplan',
    doseLog: 'Eingetragene Dosis',
    doseSkip: 'Ausgelassene Dosis',
    supply: 'Pen oder Fläschchen',
    weightEntry: 'Gewicht',
    checkIn: 'Check-in',
    workout: 'Training',
    coachMessage: 'Coach-Nachricht',
  },
  settings: {
    weightUnit: 'Gewichtseinheit',
    locale: 'Sprache',
    analyticsOn: 'Nutzungsstatistik teilen',
    heightCm: 'Größe',
    goalWeightKg: 'Zielgewicht',
    reminderDetailsOn: 'Details in Erinnerungen',
    reminderFollowUpOn: 'Erneute Erinnerung',
    coachConsentedAt: 'Teilen mit dem Coach',
    coachWindowDays: 'Mit dem Coach geteilter Zeitraum',
    coachNotesOn: 'Mit dem Coach geteilte Notizen',
    coachContextChangedAt: 'Teilen mit dem Coach',
  },
};
