import type { Catalog } from '../catalog';

export const dataExport: Catalog['dataExport'] = {
  title: 'Exportar',
  contents: {
    title: 'Todo tu diario',
    description: 'Con notas, programaciones y ajustes',
  },
  counts: {
    doseLog_one: 'Dosis',
    doseLog_other: 'Dosis',
    weightEntry_one: 'Pesaje',
    weightEntry_other: 'Pesajes',
    checkIn_one: 'Chequeo',
    checkIn_other: 'Chequeos',
    protocol_one: 'Protocolo',
    protocol_other: 'Protocolos',
    workout_one: 'Actividad',
    workout_other: 'Actividades',
    supply_one: 'Suministro',
    supply_other: 'Suministros',
  },
  countLabel: '{{value}} {{name}}',
  format: 'Formato',
  json: {
    title: 'Copia de seguridad JSON',
    description: 'Un archivo que Halflight puede restaurar por completo',
    action: 'Exportar JSON',
  },
  csv: {
    title: 'CSV para hojas de cálculo',
    description: 'Un zip con tablas para Excel, Numbers o Google Sheets',
    action: 'Exportar CSV',
  },
  busy: 'Preparando tu archivo',
  privacy:
    'El archivo se crea en este teléfono y no tiene contraseña. Cualquiera que lo obtenga puede leer tus registros de salud.',
  firstPullPending:
    'Tu diario no ha terminado de descargarse en este teléfono, así que el archivo podría estar incompleto.',
  failure: {
    title: 'No se pudo compartir el archivo',
    message:
      'Tu diario no cambió. Revisa que tu teléfono tenga espacio libre e inténtalo de nuevo.',
  },
};
