import type { Catalog } from '../catalog';

export const legal: Catalog['legal'] = {
  disclaimer: {
    title: 'Avvertenze',
    sections: {
      diary: {
        title: 'Un diario, non un consiglio medico',
        body: 'Halflight registra il piano e le dosi che inserisci. Non è un dispositivo medico. Non fa diagnosi, non cura e non consiglia mai una sostanza, una quantità o un programma. Prendi queste decisioni con il tuo medico.',
      },
      estimates: {
        title: 'Le stime non sono misurazioni',
        body: 'I livelli derivano da una formula semplice e da un’emivita. Non sono concentrazioni nel sangue. Anche l’IMC e le linee di tendenza sono modelli. Non usare nessuno di questi valori per decidere una dose.',
      },
      reminders: {
        title: 'I promemoria possono non funzionare',
        body: 'Un telefono può ritardare o nascondere una notifica e, se è offline, non sa cosa hai registrato altrove. Se non sai con certezza se hai iniettato una dose, chiedi al medico o al farmacista prima di iniettarne un’altra.',
      },
      coach: {
        title: 'Il Coach IA può sbagliare',
        body: 'Descrive tendenze nei tuoi dati e può commettere errori. Confronta le sue risposte con le voci che cita.',
      },
      adults: {
        title: 'Solo per maggiorenni',
        body: 'Halflight è per chi ha almeno 18 anni e usa i propri farmaci nel rispetto della legge. Una sostanza presente nell’elenco non è necessariamente approvata, sicura o legale dove vivi.',
      },
      emergency: {
        title: 'Se non ti senti bene',
        body: 'Contatta il tuo medico. Se potresti aver iniettato una quantità eccessiva, o in qualsiasi emergenza, chiama il numero di emergenza locale o un centro antiveleni.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      records: {
        title: 'Cosa viene conservato',
        body: 'Ciò che inserisci è conservato in forma crittografata sul telefono. Viene anche inviato, con una connessione crittografata, al server di Halflight, che ne tiene una copia per sincronizzare i tuoi dispositivi. Questa copia non è protetta da crittografia end-to-end.',
      },
      account: {
        title: 'Il tuo Account Google',
        body: 'Halflight conserva solo il numero di account fornito da Google. Non memorizza il tuo nome né il tuo indirizzo email.',
      },
      coach: {
        title: 'Il Coach IA',
        body: 'Solo dopo il tuo consenso, le tue domande e fino a 200 voci vengono inviate a un fornitore di modelli, senza alcun identificativo dell’account. Le note restano escluse, a meno che tu non le includa. Puoi vedere cosa verrà inviato e revocare il consenso in Impostazioni.',
      },
      analytics: {
        title: 'Statistiche d’uso',
        body: 'Sono disattivate finché non le attivi. Contano quante volte viene aperta ogni schermata, senza identificativi e senza nulla di ciò che hai registrato.',
      },
      advertising: {
        title: 'Niente pubblicità né vendita di dati',
        body: 'Halflight non contiene pubblicità né tracker di terze parti e non vende i tuoi dati.',
      },
      control: {
        title: 'Esportazione ed eliminazione',
        body: 'Puoi esportare tutti i tuoi dati o eliminare l’account in qualsiasi momento in Impostazioni. L’eliminazione cancella i dati dal server e da questo telefono, e dagli altri dispositivi alla loro prossima connessione. I dati restano nei backup del server fino alla scadenza dei backup stessi.',
      },
    },
  },
  terms: {
    title: 'Termini',
    sections: {
      use: {
        title: 'Uso di Halflight',
        body: 'Puoi usare Halflight per i tuoi dati personali se hai almeno 18 anni e usi i tuoi farmaci nel rispetto della legge. Le avvertenze fanno parte di questi termini.',
      },
      records: {
        title: 'I tuoi dati sono tuoi',
        body: 'Autorizzi Halflight a conservarli e trattarli al solo scopo di fornirti l’app. Sei responsabile di ciò che inserisci e di verificarlo con la tua prescrizione.',
      },
      subscription: {
        title: 'Halflight Pro',
        body: 'Pro viene addebitato dal tuo store di app e si rinnova finché non lo annulli lì. Eliminare l’account o l’app non lo annulla. I rimborsi seguono le regole dello store.',
      },
      availability: {
        title: 'Disponibilità',
        body: 'La sincronizzazione e il Coach IA possono subire interruzioni. Nei limiti consentiti dalla legge, Halflight è fornito così com’è, senza garanzia. Restano salvi i tuoi diritti di consumatore.',
      },
      ending: {
        title: 'Cessazione',
        body: 'Puoi smettere di usare l’app in qualsiasi momento eliminando l’account. Un account usato per danneggiare il servizio o altre persone può essere chiuso.',
      },
    },
  },
};
