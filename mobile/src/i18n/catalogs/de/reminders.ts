import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  title: 'Erinnerungen',
  next: { label: 'Nächste Erinnerung', none: 'Keine geplant' },
  test: {
    send: 'Benachrichtigung testen',
    sent: 'Test gesendet. Falls nichts erschienen ist, prüfe „Fokus“ oder „Nicht stören“.',
    failed: 'Der Test konnte nicht gesendet werden. Bitte versuche es erneut.',
  },
  empty: {
    title: 'Noch keine Erinnerungen',
    message: 'Erstelle einen Plan. Halflight erinnert dich dann, wenn eine Dosis fällig ist.',
    action: 'Plan erstellen',
  },
  deviceOff: {
    title: 'Erinnerungen sind auf diesem Gerät aus',
    message: 'Die Einstellungen unten gelten weiter für deine anderen Geräte.',
    action: 'Einschalten',
  },
  compound: {
    title: 'Wirkstoffe',
    switchLabel: 'An {{compound}} im Plan {{protocol}} erinnern',
    paused: 'Pausiert',
    leadTime: 'Vorlaufzeit',
    leadTimeLabel: 'Vorlaufzeit der Erinnerung an {{compound}} im Plan {{protocol}}',
    onTime: 'Keine',
    minutes: '{{minutes}} Min.',
    next: 'Nächste: {{dayAndTime}}',
    sharedNote:
      'Für gleichzeitig fällige Dosen gibt es eine gemeinsame Erinnerung, zur frühesten gewählten Zeit.',
  },
  options: {
    title: 'Optionen',
    device: {
      title: 'Auf diesem Gerät erinnern',
      description: 'Gilt nicht für andere Geräte.',
    },
    followUp: {
      title: 'Erneut erinnern',
      description:
        'Erinnert {{duration}} später noch einmal, wenn eine Dosis nicht eingetragen ist.',
    },
    details: {
      title: 'Details zur Dosis zeigen',
      description: 'Nennt Wirkstoff und Menge, auch auf dem Sperrbildschirm.',
    },
  },
  problems: {
    permissionNeeded: {
      title: 'Erinnerungen brauchen deine Erlaubnis',
      message: 'Dieses Gerät kann Erinnerungen erst anzeigen, wenn du Benachrichtigungen erlaubst.',
      action: 'Erlauben',
    },
    permissionDenied: {
      title: 'Erinnerungen können nicht angezeigt werden',
      message: 'Benachrichtigungen für Halflight sind in den Geräteeinstellungen ausgeschaltet.',
      action: 'Einstellungen öffnen',
    },
    channelBlocked: {
      title: 'Erinnerungen können nicht angezeigt werden',
      message:
        'Die Kategorie „Erinnerungen“ ist in den Geräteeinstellungen unter „Benachrichtigungen“ ausgeschaltet.',
      action: 'Einstellungen öffnen',
    },
    schedulingFailed: {
      title: 'Erinnerungen konnten nicht aktualisiert werden',
      message: 'Manche können fehlen oder veraltet sein. Dein Tagebuch ist nicht betroffen.',
      action: 'Erneut versuchen',
    },
    inexactAlarms: {
      title: 'Erinnerungen können sich verspäten',
      message:
        'Dein Gerät kann sie um eine Stunde oder mehr verzögern, bis du „Wecker und Erinnerungen“ erlaubst.',
      action: 'Wecker erlauben',
    },
  },
  prompt: {
    title: 'Erinnerungen erhalten',
    reasonTitle: 'Wissen, wann eine Dosis fällig ist',
    reason:
      'Halflight braucht deine Erlaubnis, um Erinnerungen zu senden. Dein Gerät fragt dich gleich danach.',
    privacyTitle: 'Standardmäßig diskret',
    privacy: 'Eine Erinnerung nennt Wirkstoff und Menge nur, wenn du das einschaltest.',
    continue: 'Weiter',
    notNow: 'Nicht jetzt',
  },
  notification: {
    logAction: 'Dosis eintragen',
    snoozeAction: 'In {{minutes}} Min. erinnern',
    detail: '{{compound}} {{amount}}',
    due: {
      title_one: 'Dosis um {{time}} fällig',
      title_other: '{{count}} Dosen um {{time}} fällig',
      body_one: 'Öffne Halflight, um sie einzutragen.',
      body_other: 'Öffne Halflight, um sie einzutragen.',
    },
    followUp: {
      title_one: 'Dosis von {{time}} ist nicht eingetragen',
      title_other: '{{count}} Dosen von {{time}} sind nicht eingetragen',
      body_one: 'Falls du sie schon gespritzt hast, tippe zum Eintragen.',
      body_other: 'Falls du sie schon gespritzt hast, tippe zum Eintragen.',
    },
    planEnded: {
      title: 'Die letzte Phase eines Plans ist vorbei',
      body: 'Tippe, um zu sehen, welche Dosen nicht mehr geplant sind.',
      detailedBody: 'In diesem Plan gibt es keine weiteren Dosen von {{compounds}}.',
    },
    limit: {
      title: 'Öffne Halflight, um weiter erinnert zu werden',
      body: 'Das ist die letzte Erinnerung, bis du die App öffnest.',
    },
    test: { title: 'Testbenachrichtigung', body: 'Dieses Gerät kann deine Erinnerungen anzeigen.' },
  },
};
