import type { Catalog } from '../catalog';

export const onboarding: Catalog['onboarding'] = {
  tagline: 'Jede Dosis, nach deinem Plan.',
  title: 'Bevor es losgeht',
  age: {
    title: 'Ich bin mindestens 18',
    description: 'Und ich wende meine Medikamente rechtmäßig an.',
    required: 'Halflight ist für Erwachsene. Bestätige dein Alter, um fortzufahren.',
  },
  disclaimer: {
    title: 'Ich weiß, dass dies ein Tagebuch ist',
    description: 'Es ist kein Medizinprodukt und gibt keinen medizinischen Rat.',
    required: 'Akzeptiere die wichtigen Hinweise, um fortzufahren.',
  },
  continue: 'Weiter mit Google',
  footnote: 'Keine Werbung. Du kannst deine Daten jederzeit exportieren oder löschen.',
  expired: {
    title: 'Bitte melde dich erneut an',
    message: 'Dein Tagebuch und alle nicht synchronisierten Änderungen sind noch auf diesem Gerät.',
  },
  failures: {
    cancelled: { title: 'Anmeldung abgebrochen', message: 'Mach weiter, wenn du so weit bist.' },
    offline: {
      title: 'Keine Verbindung',
      message: 'Zum Anmelden brauchst du Internet. Danach funktioniert dein Tagebuch auch offline.',
    },
    refused: {
      title: 'Anmeldung nicht akzeptiert',
      message: 'Versuche es erneut oder wähle ein anderes Google-Konto.',
    },
    unavailable: {
      title: 'Anmeldung zurzeit nicht möglich',
      message: 'Bitte versuche es in ein paar Minuten erneut.',
    },
  },
  differentAccount: {
    title: 'Auf diesem Gerät liegt das Tagebuch eines anderen Kontos',
    message:
      'Melde dich mit dem bisherigen Konto an, um es zu öffnen, oder lösche das Tagebuch von diesem Gerät, um fortzufahren.',
    unsyncedMessage_one:
      'Es enthält {{count}} nicht synchronisierte Änderung, die verloren gehen würde. Melde dich mit dem bisherigen Konto an, um sie zu behalten, oder lösche das Tagebuch von diesem Gerät, um fortzufahren.',
    unsyncedMessage_other:
      'Es enthält {{count}} nicht synchronisierte Änderungen, die verloren gehen würden. Melde dich mit dem bisherigen Konto an, um sie zu behalten, oder lösche das Tagebuch von diesem Gerät, um fortzufahren.',
    erase: 'Löschen und fortfahren',
    keep: 'Bisheriges Konto nutzen',
  },
};
