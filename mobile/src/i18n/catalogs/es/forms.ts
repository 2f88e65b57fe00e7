import type { Catalog } from '../catalog';

export const forms: Catalog['forms'] = {
  errors: {
    numberRequired: 'Indica un número.',
    amountRequired: 'Indica una cantidad.',
    notANumber: 'Usa dígitos y un separador decimal como máximo.',
    ambiguousNumber:
      'Esto se puede leer de dos formas. No uses separador de miles y usa “{{separator}}” para los decimales.',
    amountRange: 'Indica un valor mayor que 0 y de hasta {{max}}.',
    integerRange: 'Indica un número entero de {{min}} a {{max}}.',
    nameRequired: 'Escribe un nombre.',
    tooLong: 'Usa {{max}} caracteres como máximo.',
    futureTime: 'Elige un momento que no esté más de 1 hora en el futuro.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste aquí no se ha guardado.',
    confirm: 'Descartar cambios',
    cancel: 'Seguir editando',
  },
  unitButton: 'Unidad, {{unit}}',
  equivalentMg: {
    label: 'La misma cantidad en mg',
    hint: 'Opcional. Cópiala de la etiqueta o de tu receta. Halflight nunca la calcula.',
  },
};
