import type { Catalog } from '../catalog';

export const shell: Catalog['shell'] = {
  tabs: {
    index: 'Inicio',
    calendar: 'Calendario',
    levels: 'Niveles',
    'check-in': 'Chequeo',
    insights: 'Análisis',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'No se pudo mostrar esta pantalla. Todo lo que guardaste sigue en tu diario.',
  },
  startupFailure: {
    title: 'No se pudo abrir tu diario',
    message:
      'No se cambió ni se borró nada. Inténtalo de nuevo y, si el problema continúa, reinicia tu teléfono. No elimines la app: los cambios sin sincronizar solo están en este teléfono.',
    storageFullMessage:
      'Halflight necesita un poco de espacio libre para abrir tu diario. No se cambió ni se borró nada. Libera espacio, pero no elimines la app, e inténtalo de nuevo.',
  },
  notFound: {
    header: 'No encontrado',
    title: 'Esto ya no está aquí',
    message: 'Puede que se haya eliminado en este u otro dispositivo.',
    action: 'Ir a Inicio',
  },
};
