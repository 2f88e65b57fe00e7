import type { Catalog } from '../catalog';

export const onboarding: Catalog['onboarding'] = {
  tagline: 'Cada dosis, según tu propio plan.',
  title: 'Antes de empezar',
  age: {
    title: 'Tengo 18 años o más',
    description: 'Y uso mi medicación de forma legal.',
    required: 'Halflight es para adultos. Confirma tu edad para continuar.',
  },
  disclaimer: {
    title: 'Entiendo que esto es un diario',
    description: 'No es un dispositivo médico ni da consejo médico.',
    required: 'Acepta el aviso legal para continuar.',
  },
  continue: 'Continuar con Google',
  footnote: 'Sin anuncios. Exporta o elimina tus datos cuando quieras.',
  expired: {
    title: 'Vuelve a iniciar sesión',
    message: 'Tu diario y los cambios sin sincronizar siguen en este teléfono.',
  },
  failures: {
    cancelled: {
      title: 'Se canceló el inicio de sesión',
      message: 'Continúa cuando quieras.',
    },
    offline: {
      title: 'Sin conexión',
      message: 'Necesitas internet para iniciar sesión. Después, tu diario funciona sin conexión.',
    },
    refused: {
      title: 'No se aceptó el inicio de sesión',
      message: 'Inténtalo de nuevo o elige otra cuenta de Google.',
    },
    unavailable: {
      title: 'No se puede iniciar sesión en este momento',
      message: 'Inténtalo de nuevo en unos minutos.',
    },
  },
  differentAccount: {
    title: 'Este teléfono tiene el diario de otra cuenta',
    message:
      'Inicia sesión con la cuenta anterior para abrirlo, o bórralo de este teléfono para continuar.',
    unsyncedMessage_one:
      'Tiene {{count}} cambio sin sincronizar que se perdería. Inicia sesión con la cuenta anterior para conservarlo, o borra ese diario de este teléfono para continuar.',
    unsyncedMessage_other:
      'Tiene {{count}} cambios sin sincronizar que se perderían. Inicia sesión con la cuenta anterior para conservarlos, o borra ese diario de este teléfono para continuar.',
    erase: 'Borrar y continuar',
    keep: 'Usar la cuenta anterior',
  },
};
