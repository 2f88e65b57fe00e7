import type { Catalog } from '../catalog';

export const workouts: Catalog['workouts'] = {
  title: 'Actividad física',
  add: 'Añadir actividad',
  edit: 'Editar actividad',
  save: 'Guardar actividad',
  saved: 'Actividad guardada',
  delete: 'Eliminar actividad',
  deleted: 'Actividad eliminada',
  type: 'Tipo',
  typeRequired: 'Elige un tipo o escribe el tuyo.',
  otherType: 'Otro',
  customType: 'Nombre de la actividad',
  minutes: 'Minutos',
  sets: 'Series (opcional)',
  duration: '{{minutes}} min',
  setCount_one: '{{count}} serie',
  setCount_other: '{{count}} series',
  thisWeek: '{{minutes}} min esta semana',
  noneThisWeek: 'Ninguna esta semana',
  emptyTitle: 'Aún no hay actividades',
  emptyMessage:
    'Añade una caminata, una sesión de gimnasio o cualquier otra actividad, y aparecerá aquí.',
  types: {
    strength: 'Fuerza',
    walk: 'Caminata',
    run: 'Carrera',
    cycling: 'Ciclismo',
    swim: 'Natación',
    yoga: 'Yoga',
  },
};
