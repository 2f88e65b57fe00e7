import type { Catalog } from '../catalog';

export const lock: Catalog['lock'] = {
  title: 'Halflight está bloqueado',
  message: 'Desbloquea con tu rostro, huella o código.',
  unlock: 'Desbloquear',
  prompts: {
    unlock: 'Desbloquear Halflight',
    turnOn: 'Activar el bloqueo de la app',
    turnOff: 'Desactivar el bloqueo de la app',
  },
  failures: {
    failed: 'Tu teléfono no pudo confirmar que eres tú. Inténtalo de nuevo.',
    lockedOut: 'Demasiados intentos. Espera un momento e inténtalo de nuevo.',
    noPasscode: 'Primero crea un código en los ajustes de tu teléfono.',
  },
  passcodeRemoved: {
    message:
      'Este teléfono ya no tiene código, así que el bloqueo no puede proteger tu diario. Volverá a funcionar en cuanto crees uno.',
    action: 'Abrir mi diario',
  },
  setting: {
    title: 'Bloqueo de la app',
    description: 'Pide tu rostro, huella o código al abrir la app y tras un minuto fuera de ella.',
  },
};
