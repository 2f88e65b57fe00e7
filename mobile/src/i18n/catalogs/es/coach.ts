import type { Catalog } from '../catalog';

export const coach: Catalog['coach'] = {
  title: 'Coach de IA',
  disclaimer:
    'Son patrones de tu diario, no consejo médico. Habla de tu tratamiento con tu profesional de salud.',
  consent: {
    title: 'Antes de preguntar',
    message:
      'Para responder, Halflight envía parte de tu diario a un proveedor externo de modelos de IA cada vez que haces una pregunta.',
    sent: {
      title: 'Qué se envía',
      description:
        'Tu pregunta, los mensajes recientes y hasta {{maxCount}} registros de dosis, peso, chequeos y actividad física, con sus nombres y etiquetas.',
    },
    withheld: {
      title: 'Qué no se envía',
      description:
        'Tu nombre, tu correo y los datos de tu cuenta. Tampoco las notas, salvo que las actives.',
    },
    limits: {
      title: 'Puede equivocarse',
      description: 'El Coach describe patrones. No aconseja qué usar, cuánto ni cuándo.',
    },
    preview: 'Ver exactamente qué se envía',
    privacyPolicy: 'Política de privacidad',
    agree: 'Aceptar y continuar',
    footnote: 'Puedes retirar tu consentimiento en Ajustes.',
  },
  withdraw: {
    title: 'Retirar consentimiento del Coach de IA',
    description: 'Dejar de compartir con el proveedor del modelo',
    confirmTitle: '¿Retirar tu consentimiento?',
    confirmMessage:
      'No se enviará nada más al proveedor del modelo, salvo que vuelvas a aceptar. Tu conversación se conserva hasta que la borres.',
    confirm: 'Retirar consentimiento',
    done: 'Consentimiento retirado',
  },
  clear: {
    title: 'Borrar conversación con el Coach',
    description_one: '{{count}} mensaje',
    description_other: '{{count}} mensajes',
    confirmTitle: '¿Borrar la conversación?',
    confirmMessage: 'Los mensajes se quitan de todos tus dispositivos. Tu diario no cambia.',
    confirm: 'Borrar conversación',
    done: 'Conversación borrada',
  },
  empty: {
    title: 'Pregunta sobre tu diario',
    message: 'El Coach busca patrones y muestra los registros en los que se basa cada respuesta.',
    noRecords:
      'Aún no hay registros en este periodo. Primero registra una dosis, tu peso o un chequeo.',
  },
  suggestions: {
    sideEffects: '¿Cuándo tengo efectos secundarios?',
    weight: '¿Cómo ha cambiado mi peso?',
    appetite: '¿Cómo ha estado mi apetito?',
    doses: '¿Olvidé alguna dosis?',
  },
  contextSummary_one: 'Últimos {{windowDays}} días · {{count}} registro',
  contextSummary_other: 'Últimos {{windowDays}} días · {{count}} registros',
  truncatedSummary: '{{windowDays}} días · últimos {{sentCount}} registros',
  questionLabel: 'Pregunta sobre tu diario',
  questionTooLong: 'Acorta tu pregunta a {{maxLength}} caracteres o menos.',
  send: 'Enviar',
  pending: 'Leyendo tus registros',
  showEarlier: 'Ver mensajes anteriores',
  refusalTitle: 'Una pregunta para tu profesional de salud',
  uncertainty: {
    low: 'Incertidumbre: baja',
    medium: 'Incertidumbre: media',
    high: 'Incertidumbre: alta',
  },
  citations: {
    title: 'Según estos registros',
    none: 'Esta respuesta no se basa en ningún registro.',
    showAll: 'Ver todos ({{total}})',
    showFewer: 'Ver menos',
    missing_one: '{{count}} registro citado se modificó o eliminó después.',
    missing_other: '{{count}} registros citados se modificaron o eliminaron después.',
  },
  failures: {
    offline: {
      title: 'Requiere conexión',
      message: 'Podrás enviar tu pregunta cuando vuelvas a tener conexión.',
    },
    timeout: {
      title: 'El Coach tardó demasiado',
      message: 'Tu pregunta sigue aquí. Inténtalo de nuevo.',
    },
    declined: {
      title: 'El Coach no pudo responder a eso',
      message: 'Intenta preguntarlo de otra forma.',
    },
    quotaExceeded: {
      title: 'Alcanzaste el límite diario',
      message:
        'Puedes hacer {{quota}} preguntas al día. El límite se restablece a esta hora: {{time}}',
    },
    notConfigured: {
      title: 'El Coach no está disponible',
      message: 'Aún no se ha configurado para esta versión de Halflight.',
    },
    proRequired: {
      title: 'El Coach requiere Halflight Pro',
      message: 'Tu suscripción ya no está activa.',
    },
    failed: {
      title: 'Esta vez no hubo respuesta',
      message: 'Tu pregunta sigue aquí. Inténtalo de nuevo.',
    },
  },
  context: {
    title: 'Qué se envía',
    period: 'Periodo',
    notes: 'Incluir mis notas',
    notesDescription: 'Lo que escribiste en dosis y chequeos',
    explanation:
      'Todo lo que aparece abajo se envía al proveedor del modelo con tu próxima pregunta, junto con las fechas del periodo y tu idioma. No se incluye ningún dato de tu cuenta.',
    truncatedTitle: 'Se envían {{sentCount}} de {{totalCount}} registros',
    truncatedMessage:
      'Dosis, pesajes, chequeos y actividades comparten el espacio, empezando por los más recientes. Los más antiguos quedan fuera.',
    messages: 'Mensajes recientes',
    roles: {
      user: 'Tú',
      assistant: 'Coach',
    },
    records_one: '{{count}} registro',
    records_other: '{{count}} registros',
  },
  records: {
    title: '{{name}}, {{date}}',
    equivalent: 'Equivale a {{amount}}',
    missed: 'Dosis olvidada',
    skipped: 'Dosis omitida',
    weight: 'Peso',
    checkIn: 'Chequeo',
    doseDay: 'Día de dosis',
    daysSinceDose_one: '{{count}} día después de una dosis',
    daysSinceDose_other: '{{count}} días después de una dosis',
    note: '“{{note}}”',
  },
};
