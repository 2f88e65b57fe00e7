import type { Catalog } from '../catalog';

export const settings: Catalog['settings'] = {
  title: 'Ajustes',
  sections: {
    diary: 'Diario',
    preferences: 'Preferencias',
    privacy: 'Privacidad',
    data: 'Tus datos',
    account: 'Cuenta',
  },
  reminders: {
    title: 'Recordatorios',
    description: 'Cuándo y cómo los recibes',
  },
  supplies: { description: 'Cuánto queda y cuándo se acaba' },
  sites: { description: 'Cuándo usaste cada una por última vez' },
  report: { description: 'Un PDF de cualquier periodo' },
  export: {
    title: 'Exportar',
    description: 'Todos tus registros, en CSV o JSON',
  },
  import: {
    title: 'Importar',
    description: 'Desde otra app o una hoja de cálculo',
  },
  weightUnit: {
    title: 'Unidad de peso',
    kg: 'Kilogramos',
    lb: 'Libras',
  },
  language: {
    title: 'Idioma',
  },
  theme: {
    title: 'Apariencia',
    light: 'Clara',
    dark: 'Oscura',
  },
  sameAsPhone: 'Según el teléfono',
  analytics: {
    title: 'Compartir estadísticas de uso',
    description: 'Opcional. Nunca tus dosis ni tus notas.',
  },
  about: {
    title: 'Acerca de Halflight',
    version: 'Versión {{version}}',
    summary:
      'Un diario para tus propios registros. No es un dispositivo médico ni da consejo médico.',
    sources: 'Fuentes de las vidas medias',
    sourcesIntroduction:
      'Las estimaciones de nivel parten de estas cifras publicadas. Algunas se comprobaron con una cita de la fuente, no con la fuente original. Puedes reemplazar cualquiera de ellas en Niveles.',
  },
};
