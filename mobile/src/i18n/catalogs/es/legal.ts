import type { Catalog } from '../catalog';

export const legal: Catalog['legal'] = {
  disclaimer: {
    title: 'Aviso legal',
    sections: {
      diary: {
        title: 'Un diario, no consejo médico',
        body: 'Halflight registra el plan y las dosis que tú anotas. No es un dispositivo médico. No diagnostica ni trata nada, y nunca recomienda un compuesto, una cantidad ni una programación. Toma esas decisiones con tu profesional de salud.',
      },
      estimates: {
        title: 'Las estimaciones no son mediciones',
        body: 'Los niveles se obtienen de una fórmula sencilla y una vida media. No son niveles en sangre. El IMC y las líneas de tendencia también son modelos. No uses ninguno de estos datos para decidir una dosis.',
      },
      reminders: {
        title: 'Los recordatorios pueden fallar',
        body: 'Un teléfono puede retrasar u ocultar una notificación y, si no tiene conexión, no sabe lo que registraste en otro dispositivo. Si no sabes con certeza si te aplicaste una dosis, consulta a tu profesional de salud o farmacéutico antes de aplicarte otra.',
      },
      coach: {
        title: 'El Coach de IA puede equivocarse',
        body: 'Describe patrones en tus registros y puede cometer errores. Compara sus respuestas con los registros que cita.',
      },
      adults: {
        title: 'Para adultos',
        body: 'Halflight es para personas de 18 años o más que usan su medicación de forma legal. Que un compuesto esté en la lista no significa que esté aprobado ni que sea seguro o legal donde vives.',
      },
      emergency: {
        title: 'Si te sientes mal',
        body: 'Comunícate con tu profesional de salud. Si es posible que te hayas aplicado de más, o ante cualquier emergencia, llama al número local de emergencias o a un centro de toxicología.',
      },
    },
  },
  privacy: {
    title: 'Privacidad',
    sections: {
      records: {
        title: 'Qué se almacena',
        body: 'Lo que anotas se almacena cifrado en tu teléfono. También se envía por una conexión cifrada al servidor de Halflight, que guarda una copia para mantener tus dispositivos sincronizados. Esa copia no tiene cifrado de extremo a extremo.',
      },
      account: {
        title: 'Tu cuenta de Google',
        body: 'Halflight solo guarda el número de cuenta que le proporciona Google. No almacena tu nombre ni tu correo electrónico.',
      },
      coach: {
        title: 'El Coach de IA',
        body: 'Solo después de que aceptes, tus preguntas y hasta 200 registros se envían a un proveedor de modelos, sin ningún identificador de cuenta. Las notas quedan fuera, salvo que las incluyas. Puedes ver lo que se enviará y retirar tu consentimiento en Ajustes.',
      },
      analytics: {
        title: 'Estadísticas de uso',
        body: 'Están desactivadas, salvo que las actives. Cuentan cuántas veces se abre cada pantalla, sin identificadores y sin nada de lo que registraste.',
      },
      advertising: {
        title: 'Sin anuncios ni venta de datos',
        body: 'Halflight no tiene anuncios ni rastreadores de terceros, y no vende tus datos.',
      },
      control: {
        title: 'Exportación y eliminación',
        body: 'Puedes exportar todos tus registros o eliminar tu cuenta en Ajustes en cualquier momento. Al eliminarla, tus registros se borran del servidor y de este teléfono, y de tus otros dispositivos la próxima vez que se conecten. Las copias de seguridad del servidor los conservan hasta que esas copias caducan.',
      },
    },
  },
  terms: {
    title: 'Términos',
    sections: {
      use: {
        title: 'Uso de Halflight',
        body: 'Puedes usar Halflight para tus propios registros si tienes 18 años o más y usas tu medicación de forma legal. El aviso legal forma parte de estos términos.',
      },
      records: {
        title: 'Tus registros son tuyos',
        body: 'Autorizas a Halflight a almacenarlos y procesarlos solo para ofrecerte la app. Eres responsable de lo que anotas y de comprobar que coincide con tu receta.',
      },
      subscription: {
        title: 'Halflight Pro',
        body: 'Tu tienda de apps cobra la suscripción Pro, que se renueva hasta que la canceles allí. Eliminar tu cuenta o la app no la cancela. Los reembolsos siguen las normas de la tienda.',
      },
      availability: {
        title: 'Disponibilidad',
        body: 'La sincronización y el Coach de IA pueden interrumpirse. En la medida en que lo permita la ley, Halflight se ofrece tal cual, sin garantía. Tus derechos como consumidor no se ven afectados.',
      },
      ending: {
        title: 'Finalización',
        body: 'Puedes dejar de usar Halflight en cualquier momento eliminando tu cuenta. Una cuenta que se use para perjudicar al servicio o a otras personas puede cerrarse.',
      },
    },
  },
};
