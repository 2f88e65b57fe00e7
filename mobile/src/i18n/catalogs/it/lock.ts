import type { Catalog } from '../catalog';

export const lock: Catalog['lock'] = {
  title: 'Halflight è bloccato',
  message: 'Sblocca con il volto, l’impronta o il codice.',
  unlock: 'Sblocca',
  prompts: {
    unlock: 'Sblocca Halflight',
    turnOn: 'Attiva il blocco dell’app',
    turnOff: 'Disattiva il blocco dell’app',
  },
  failures: {
    failed: 'Il telefono non ha potuto confermare la tua identità. Riprova.',
    lockedOut: 'Troppi tentativi. Attendi un momento, poi riprova.',
    noPasscode: 'Prima crea un codice nelle impostazioni del telefono.',
  },
  passcodeRemoved: {
    message:
      'Questo telefono non ha più un codice, quindi il blocco non può proteggere il diario. Tornerà a funzionare appena ne imposti uno.',
    action: 'Apri il diario',
  },
  setting: {
    title: 'Blocco app',
    description:
      'Chiede il volto, l’impronta o il codice all’avvio e dopo un minuto fuori dall’app.',
  },
};
