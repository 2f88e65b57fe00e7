import type { Catalog } from '../catalog';

export const lock: Catalog['lock'] = {
  title: 'Halflight est verrouillé',
  message: 'Déverrouillez avec votre visage, votre empreinte ou votre code.',
  unlock: 'Déverrouiller',
  prompts: {
    unlock: 'Déverrouiller Halflight',
    turnOn: 'Activer le verrouillage de l’app',
    turnOff: 'Désactiver le verrouillage de l’app',
  },
  failures: {
    failed: 'Votre téléphone n’a pas pu confirmer votre identité. Veuillez réessayer.',
    lockedOut: 'Trop de tentatives. Patientez un instant, puis réessayez.',
    noPasscode: 'Définissez d’abord un code dans les réglages de votre téléphone.',
  },
  passcodeRemoved: {
    message:
      'Ce téléphone n’a plus de code : le verrouillage ne peut donc pas protéger votre journal. Il fonctionnera de nouveau dès que vous en aurez défini un.',
    action: 'Ouvrir mon journal',
  },
  setting: {
    title: 'Verrouillage de l’app',
    description:
      'Demande votre visage, votre empreinte ou votre code au lancement et après une minute d’absence.',
  },
};
