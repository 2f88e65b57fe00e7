import type { Catalog } from '../catalog';

export const paywall: Catalog['paywall'] = {
  title: 'Halflight Pro',
  subtitle: 'Sieh, was sich in jeder Phase verändert hat.',
  benefits: {
    stages: { title: 'Analyse nach Phase', description: 'Gewicht und Training je Phase' },
    summaries: { title: 'Plantreue im Überblick', description: 'Eine Übersicht für jede Woche' },
    coach: { title: 'KI-Coach', description: 'Antworten aus deinen Einträgen' },
  },
  plans: {
    label: 'Abo',
    saving: '−{{percent}}',
    annual: {
      name: 'Jährlich',
      description: '{{monthlyPrice}} pro Monat, jährlich abgerechnet',
      subscribe: 'Für {{price}}/Jahr abonnieren',
    },
    monthly: {
      name: 'Monatlich',
      description: 'Jeden Monat abgerechnet',
      subscribe: 'Für {{price}}/Monat abonnieren',
    },
  },
  freeFeatures: 'Einträge, Erinnerungen, Spiegel und Export bleiben kostenlos.',
  renewal: 'Verlängert sich, bis du im Store kündigst.',
  restore: 'Käufe wiederherstellen',
  terms: 'Bedingungen',
  privacy: 'Datenschutz',
  activated: 'Halflight Pro ist aktiv',
  checking: 'Dein Abo wird geprüft',
  loadingPlans: 'Abos werden geladen',
  offline: {
    title: 'Verbindung nötig',
    message:
      'Für Pro-Funktionen brauchst du Internet. Tagebuch und Erinnerungen funktionieren auch ohne.',
  },
  plansFailed: {
    title: 'Abos konnten nicht geladen werden',
    message: 'Der Store hat nicht geantwortet.',
  },
  noPlans: {
    title: 'Käufe sind in dieser Version nicht verfügbar',
    message: 'Falls dein Konto schon Pro hat, kannst du den Kauf wiederherstellen.',
  },
  expired: {
    title: 'Dein Abo ist am {{date}} abgelaufen',
    message: 'Alle deine Einträge sind noch da.',
  },
  notices: {
    cancelled: { title: 'Kauf abgebrochen', message: 'Dir wurde nichts berechnet.' },
    purchaseFailed: {
      title: 'Der Kauf wurde nicht abgeschlossen',
      message:
        'Bitte versuche es erneut. Falls dir etwas berechnet wurde, wähle „Käufe wiederherstellen“.',
    },
    nothingToRestore: {
      title: 'Nichts wiederherzustellen',
      message: 'Dieses Konto hat kein aktives Abo.',
    },
    restoreFailed: {
      title: 'Käufe konnten nicht wiederhergestellt werden',
      message: 'Prüfe deine Verbindung und versuche es erneut.',
    },
  },
  manage: {
    title: 'Abo verwalten',
    plans: { annual: 'Jahresabo', monthly: 'Monatsabo', none: 'Gratisversion' },
    activeUntil: 'Am {{date}} endet der aktuelle Abozeitraum.',
    included: 'In Pro enthalten',
    seePlans: 'Pro-Abos ansehen',
    openStore: 'Ändern oder kündigen',
    storeFailed:
      'Der Store konnte nicht geöffnet werden. Suche in der Store-App den Bereich für Abos.',
    storeNote: 'Wenn du die App oder dein Konto löschst, wird ein Abo nicht gekündigt.',
  },
};
