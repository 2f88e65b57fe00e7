import type { Catalog } from '../catalog';

export const shell: Catalog['shell'] = {
  tabs: {
    index: 'Home',
    calendar: 'Calendario',
    levels: 'Livelli',
    'check-in': 'Check-in',
    insights: 'Tendenze',
  },
  crash: {
    title: 'Si è verificato un problema',
    message:
      'Impossibile mostrare questa schermata. Tutto ciò che hai salvato è ancora nel diario.',
  },
  startupFailure: {
    title: 'Impossibile aprire il diario',
    message:
      'Nulla è stato modificato o cancellato. Riprova e, se il problema continua, riavvia il telefono. Non eliminare l’app: le modifiche non sincronizzate sono solo su questo telefono.',
    storageFullMessage:
      'Halflight ha bisogno di un po’ di spazio libero per aprire il diario. Nulla è stato modificato o cancellato. Libera spazio, senza eliminare l’app, poi riprova.',
  },
  notFound: {
    header: 'Non trovato',
    title: 'Questo elemento non c’è più',
    message: 'Potrebbe essere stato eliminato su questo o su un altro dispositivo.',
    action: 'Vai alla Home',
  },
};
