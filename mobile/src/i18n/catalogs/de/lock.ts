import type { Catalog } from '../catalog';

export const lock: Catalog['lock'] = {
  title: 'Halflight ist gesperrt',
  message: 'Entsperre die App per Gesichtserkennung, Fingerabdruck oder Gerätecode.',
  unlock: 'Entsperren',
  prompts: {
    unlock: 'Halflight entsperren',
    turnOn: 'App-Sperre einschalten',
    turnOff: 'App-Sperre ausschalten',
  },
  failures: {
    failed: 'Dein Gerät konnte nicht bestätigen, dass du es bist. Bitte versuche es erneut.',
    lockedOut: 'Zu viele Versuche. Warte kurz und versuche es dann erneut.',
    noPasscode: 'Lege zuerst in den Geräteeinstellungen einen Code fest.',
  },
  passcodeRemoved: {
    message:
      'Dieses Gerät hat keinen Code mehr, daher kann die Sperre dein Tagebuch nicht schützen. Sie funktioniert wieder, sobald du einen festlegst.',
    action: 'Tagebuch öffnen',
  },
  setting: {
    title: 'App-Sperre',
    description: 'Gesicht, Finger oder Code beim Start und nach einer Minute im Hintergrund.',
  },
};
