import type { Catalog } from '../catalog';

export const account: Catalog['account'] = {
  signOut: {
    title: 'Cerrar sesión',
    description: 'Quita tu diario de este teléfono',
    syncing: 'Sincronizando antes tus últimos cambios',
    confirmTitle: '¿Cerrar sesión en este teléfono?',
    confirmMessage:
      'Tu diario está guardado en tu cuenta y volverá cuando inicies sesión de nuevo. Dejarás de recibir recordatorios en este teléfono.',
    unsyncedTitle_one: 'Se perdería {{formattedCount}} cambio',
    unsyncedTitle_other: 'Se perderían {{formattedCount}} cambios',
    unsyncedMessage_one:
      'Aún no ha llegado a tu cuenta y, al cerrar sesión, se borra de este teléfono. Para conservarlo, mantén la sesión abierta hasta que se sincronice.',
    unsyncedMessage_other:
      'Aún no han llegado a tu cuenta y, al cerrar sesión, se borran de este teléfono. Para conservarlos, mantén la sesión abierta hasta que se sincronicen.',
    unsyncedConfirm: 'Cerrar sesión igual',
    cancel: 'Mantener sesión',
  },
  deletion: {
    title: 'Eliminar cuenta',
    description: 'Borra tu diario en todas partes',
    heading: 'Esto no se puede deshacer',
    message:
      'Tus protocolos, dosis y demás registros se borran de tu cuenta y de este teléfono. Tus otros dispositivos los borrarán en su próxima sincronización.',
    exportTitle: 'Exportar antes una copia',
    exportDescription: 'Todos tus registros, en CSV o JSON',
    subscriptionTitle: 'Si tienes una suscripción',
    subscriptionMessage:
      'Eliminar tu cuenta no cancela Halflight Pro. La suscripción continúa hasta que la canceles en la tienda donde la compraste.',
    fieldLabel: 'Escribe {{word}} para confirmar',
    fieldError: 'Escribe {{word}} en mayúsculas.',
    submit: 'Eliminar mi cuenta',
    failureTitle: 'El servidor no confirmó la eliminación',
    failureMessage: 'No se borró nada de este teléfono. Revisa tu conexión e inténtalo de nuevo.',
    sessionExpired: 'Tu cuenta no se eliminó. Inicia sesión e inténtalo de nuevo.',
    done: 'Se eliminó tu cuenta',
  },
};
