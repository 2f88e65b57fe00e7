import type { Catalog } from '../catalog';

export const levels: Catalog['levels'] = {
  title: 'Livelli',
  estimateLabel: 'Stima, non una misurazione',
  currentAmount: 'Quantità stimata nell’organismo, adesso',
  estimatedAmount: '{{value}} {{unit}}',
  dosesInUnit: 'Dosi in {{unit}}',
  span: { label: 'Periodo del grafico', full: '45 giorni', week: '7 giorni' },
  legend: {
    logged: 'Dosi registrate',
    decay: 'Senza altre dosi',
    projected: 'Con le dosi programmate',
  },
  chartSummary:
    'Grafico della quantità stimata di {{compound}} nell’organismo, {{dates}}. Adesso è di {{current}} e finora ha raggiunto al massimo {{peak}}.',
  separateUnits:
    'Le tue dosi sono in {{units}}, che non si possono convertire. Ogni grafico conta solo le dosi nella propria unità, quindi nessuno mostra il totale.',
  conflict:
    'Questo piano è stato modificato su due dispositivi, quindi le sue dosi programmate sono escluse. Puoi scegliere il piano corretto nella Home.',
  noCompounds: {
    title: 'Ancora nessun livello',
    message:
      'Crea un protocollo o registra una dose per vedere la quantità stimata nell’organismo nel tempo.',
    createProtocol: 'Crea protocollo',
  },
  noDoses: {
    title: 'Nessuna dose recente',
    message:
      'Qui compare una stima quando una dose di {{compound}} è registrata o prevista a breve.',
  },
  logDose: 'Registra dose',
  noHalfLife: {
    title: 'Aggiungi un’emivita e la sua fonte per vedere una stima',
    message:
      'Halflight non ha un’emivita per {{compound}}. Puoi cercarla nel foglietto illustrativo o chiederla al farmacista.',
    action: 'Aggiungi emivita',
  },
  halfLife: {
    title: 'Emivita',
    value: 'Emivita: {{duration}}',
    userSource: 'La tua fonte: {{source}}',
    edit: 'Modifica emivita',
    explanation:
      'Il tempo necessario perché la quantità nell’organismo si dimezzi. Cambia solo le stime dei livelli, mai il programma o le dosi registrate.',
    bundled: 'Valore predefinito: {{duration}}',
    reset: 'Usa il valore predefinito',
    save: 'Salva emivita',
    saved: 'Emivita salvata',
  },
  method: {
    title: 'Come si ottiene la stima',
    description: 'Un modello semplice delle dosi registrate',
    modelTitle: 'Il modello',
    model:
      'Ogni dose registrata conta per intero dal momento dell’iniezione, poi si dimezza a ogni emivita. La stima somma ciò che resta di ciascuna.',
    formulaTitle: 'Cosa resta di una dose',
    formula: 'quantità × 0,5 ^ (tempo trascorso / emivita)',
    linesTitle: 'Le linee',
    lines: {
      logged:
        'Fino ad ora, in base a tutte le dosi registrate, comprese quelle precedenti all’inizio del grafico.',
      decay: 'Come scende la stima da adesso se non viene registrato altro.',
      projected:
        'Aggiunge le dosi future del tuo piano. Le dosi in ritardo e quelle saltate sono escluse.',
    },
    limitsTitle: 'I suoi limiti',
    limits: {
      absorption: {
        title: 'Non considera l’assorbimento',
        message:
          'Un’iniezione richiede tempo per essere assorbita, quindi il picco stimato arriva prima ed è più alto di quello nel tuo organismo.',
      },
      variation: {
        title: 'Le emivite sono valori medi',
        message:
          'La tua può variare in base al tuo organismo, alla tua salute e al prodotto che usi.',
      },
      measurement: {
        title: 'Non è una concentrazione nel sangue',
        message:
          'È una quantità nell’unità delle tue dosi e non dice nulla su effetto o sicurezza.',
      },
      units: {
        title: 'Si sommano solo mg e mcg',
        message:
          'Le dosi in UI, mL o unità hanno grafici separati. Una dose in mL o unità viene conteggiata in mg se ne hai inserito la quantità in mg.',
      },
    },
    warning:
      'Non usare questa stima per decidere quando o quanto iniettare. Parla della tua terapia con il medico.',
  },
};
