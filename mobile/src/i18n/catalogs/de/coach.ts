import type { Catalog } from '../catalog';

export const coach: Catalog['coach'] = {
  title: 'KI-Coach',
  disclaimer:
    'Muster in deinem Tagebuch, kein medizinischer Rat. Besprich deine Behandlung mit deiner Ärztin oder deinem Arzt.',
  consent: {
    title: 'Bevor du fragst',
    message:
      'Um zu antworten, sendet Halflight bei jeder Frage einen Teil deines Tagebuchs an einen externen Anbieter von KI-Modellen.',
    sent: {
      title: 'Was gesendet wird',
      description:
        'Deine Frage, die letzten Nachrichten und bis zu {{maxCount}} Dosen, Gewichtswerte, Check-ins und Trainings samt ihren Namen und Schlagwörtern.',
    },
    withheld: {
      title: 'Was nicht gesendet wird',
      description:
        'Dein Name, deine E-Mail-Adresse und deine Kontodaten. Auch keine Notizen, solange du das nicht einschaltest.',
    },
    limits: {
      title: 'Der Coach kann sich irren',
      description:
        'Er beschreibt Muster. Er rät dir nicht, was, wie viel oder wann du etwas anwenden sollst.',
    },
    preview: 'Genau sehen, was gesendet wird',
    privacyPolicy: 'Datenschutzerklärung',
    agree: 'Einwilligen und weiter',
    footnote: 'Du kannst deine Einwilligung in den Einstellungen widerrufen.',
  },
  withdraw: {
    title: 'Einwilligung für KI-Coach widerrufen',
    description: 'Nichts mehr an den KI-Anbieter senden',
    confirmTitle: 'Einwilligung widerrufen?',
    confirmMessage:
      'Ohne erneute Einwilligung wird nichts mehr an den KI-Anbieter gesendet. Dein Chat bleibt erhalten, bis du ihn löschst.',
    confirm: 'Widerrufen',
    done: 'Einwilligung widerrufen',
  },
  clear: {
    title: 'Chat mit dem Coach löschen',
    description_one: '{{count}} Nachricht',
    description_other: '{{count}} Nachrichten',
    confirmTitle: 'Chat löschen?',
    confirmMessage:
      'Die Nachrichten werden von all deinen Geräten entfernt. Dein Tagebuch bleibt unverändert.',
    confirm: 'Chat löschen',
    done: 'Chat gelöscht',
  },
  empty: {
    title: 'Fragen zu deinem Tagebuch',
    message: 'Der Coach sucht nach Mustern und zeigt, auf welchen Einträgen jede Antwort beruht.',
    noRecords:
      'In diesem Zeitraum gibt es noch keine Einträge. Trage zuerst eine Dosis, ein Gewicht oder einen Check-in ein.',
  },
  suggestions: {
    sideEffects: 'Wann habe ich Nebenwirkungen?',
    weight: 'Wie hat sich mein Gewicht verändert?',
    appetite: 'Wie war mein Appetit?',
    doses: 'Habe ich eine Dosis verpasst?',
  },
  contextSummary_one: 'Letzte {{windowDays}} Tage · {{count}} Eintrag',
  contextSummary_other: 'Letzte {{windowDays}} Tage · {{count}} Einträge',
  truncatedSummary: '{{windowDays}} Tage · neueste {{sentCount}} Einträge',
  questionLabel: 'Frage zu deinen Einträgen',
  questionTooLong: 'Kürze deine Frage auf höchstens {{maxLength}} Zeichen.',
  send: 'Senden',
  pending: 'Einträge werden gelesen',
  showEarlier: 'Frühere Nachrichten',
  refusalTitle: 'Eine Frage für deine Ärztin oder deinen Arzt',
  uncertainty: {
    low: 'Unsicherheit: gering',
    medium: 'Unsicherheit: mittel',
    high: 'Unsicherheit: hoch',
  },
  citations: {
    title: 'Beruht auf diesen Einträgen',
    none: 'Diese Antwort beruht auf keinem Eintrag.',
    showAll: 'Alle {{total}} anzeigen',
    showFewer: 'Weniger anzeigen',
    missing_one: '{{count}} genannter Eintrag wurde inzwischen geändert oder gelöscht.',
    missing_other: '{{count}} genannte Einträge wurden inzwischen geändert oder gelöscht.',
  },
  failures: {
    offline: {
      title: 'Verbindung nötig',
      message: 'Du kannst deine Frage senden, sobald du wieder online bist.',
    },
    timeout: {
      title: 'Der Coach hat zu lange gebraucht',
      message: 'Deine Frage ist noch da. Bitte versuche es erneut.',
    },
    declined: {
      title: 'Das konnte der Coach nicht beantworten',
      message: 'Versuche, die Frage anders zu stellen.',
    },
    quotaExceeded: {
      title: 'Du hast das Tageslimit erreicht',
      message:
        'Du kannst {{quota}} Fragen pro Tag stellen. Das Limit wird um {{time}} zurückgesetzt.',
    },
    notConfigured: {
      title: 'Der Coach ist nicht verfügbar',
      message: 'Er ist für diese Version von Halflight noch nicht eingerichtet.',
    },
    proRequired: {
      title: 'Für den Coach brauchst du Halflight Pro',
      message: 'Dein Abo ist nicht mehr aktiv.',
    },
    failed: {
      title: 'Diesmal keine Antwort',
      message: 'Deine Frage ist noch da. Bitte versuche es erneut.',
    },
  },
  context: {
    title: 'Was gesendet wird',
    period: 'Zeitraum',
    notes: 'Meine Notizen mitsenden',
    notesDescription: 'Was du zu Dosen und Check-ins notiert hast',
    explanation:
      'Alles Folgende geht mit deiner nächsten Frage an den KI-Anbieter, dazu Anfang und Ende des Zeitraums und deine Sprache. Kontodaten sind nicht enthalten.',
    truncatedTitle: '{{sentCount}} von {{totalCount}} Einträgen werden gesendet',
    truncatedMessage:
      'Dosen, Gewichtswerte, Check-ins und Trainings teilen sich den Platz, die neuesten zuerst. Ältere werden nicht gesendet.',
    messages: 'Letzte Nachrichten',
    roles: { user: 'Du', assistant: 'Coach' },
    records_one: '{{count}} Eintrag',
    records_other: '{{count}} Einträge',
  },
  records: {
    title: '{{name}}, {{date}}',
    equivalent: 'Entspricht {{amount}}',
    missed: 'Verpasste Dosis',
    skipped: 'Ausgelassene Dosis',
    weight: 'Gewicht',
    checkIn: 'Check-in',
    doseDay: 'Am Tag einer Dosis',
    daysSinceDose_one: '{{count}} Tag nach einer Dosis',
    daysSinceDose_other: '{{count}} Tage nach einer Dosis',
    note: '„{{note}}“',
  },
};
