import type { Catalog } from '../catalog';

export const lock: Catalog['lock'] = {
  title: 'O Halflight está bloqueado',
  message: 'Desbloqueie com seu rosto, digital ou código.',
  unlock: 'Desbloquear',
  prompts: {
    unlock: 'Desbloquear o Halflight',
    turnOn: 'Ativar o bloqueio do app',
    turnOff: 'Desativar o bloqueio do app',
  },
  failures: {
    failed: 'Seu celular não conseguiu confirmar que é você. Tente de novo.',
    lockedOut: 'Muitas tentativas. Aguarde um momento e tente de novo.',
    noPasscode: 'Primeiro defina um código nas configurações do celular.',
  },
  passcodeRemoved: {
    message:
      'Este celular não tem mais código, então o bloqueio não pode proteger seu diário. Ele volta a funcionar assim que você definir um.',
    action: 'Abrir meu diário',
  },
  setting: {
    title: 'Bloqueio do app',
    description: 'Pede seu rosto, digital ou código ao abrir o app e após um minuto fora dele.',
  },
};
