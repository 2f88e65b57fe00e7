import type { AdviceLexicon } from './types';

const NEUTRAL_VERB =
  '(?:continuar )?(?:fal[ae]|convers|consult|pergunt|procur|discut|lig|busc|registr|anot|revis|compar|ver\\b)\\w*';
const METRIC = 'apetite|humor|energia|peso|nauseas?|enjoo|fadiga|incerteza|padrao|tendencia';

export const PORTUGUESE_LEXICON: AdviceLexicon = {
  treatmentTerms: [
    '(?:micro)?doses?|dosagem|injec\\w+|injete|aplique|aplicac\\w+|canetas?|frascos?|quantidades?',
    'medicamentos?|medicacao|remedios?|compostos?|peptideos?|suplementos?|tratamento|protocolo',
    'de (?:tomar|aplicar|usar)|a proxima(?! semana)|metade',
  ],
  dosingVerbs: [
    '(?:toma|injeta|aplica|administra|usa|comeca|inicia|retoma|experimenta|adiciona)(?:r|-l[ao])',
    '(?:aumenta|subi|eleva|baixa|reduzi|diminui|dobra|duplica|ajusta|mante)(?:r|-l[ao])',
    '(?:para|suspende|interrompe|pausa|pula|omiti|dividi|fraciona)(?:r|-l[ao])',
    '(?:troca|muda|adia|atrasa|antecipa|adianta|espaca)(?:r|-l[ao])|(?:passar|voltar) para|(?:continuar|ficar) (?:com|em)',
  ],
  modals: [
    'dev(?:e|eria|ia)|(?:tem|teria) (?:que|de)|pode(?:ria)?|precisa(?:ria)?|que tal|por que nao',
  ],
  maxWordsBeforeVerb: 2,
  imperatives: [
    'tome|injete|aplique|use|comece|inicie|retome|experimente|tente|adicione|continue|mantenha|fique',
    'aumente|suba|eleve|baixe|reduza|diminua|dobre|duplique|ajuste|corte|volte|faca',
    'pare|deixe|suspenda|interrompa|pause|pule|omita|evite|divida|fracione',
    'troque|mude|passe|adie|atrase|antecipe|adiante|espere|aguarde|espace',
  ],
  clauseOpeners: 'por favor|so|apenas|depois|entao|e|mas|ou|agora|nao|nunca|hoje|amanha|\\w+mente',
  endorsements: [
    'recomend\\w+|aconselh\\w+|sugiro|sugeriria|meu conselho|minha sugestao|considere|pense em',
    'convem|val(?:e|eria|ha) a pena|(?:e|na|seja) (?:a )?hora de|bom momento para|o (?:melhor|ideal) (?:e|seria)',
    '(?:seria|sera|seja) (?:mais )?(?:melhor|bom|segur[ao]|prudente|ideal|adequad[ao]|indicad[ao])',
    'e (?:mais )?(?:melhor|bom|seguro|prudente|preferivel) (?:nao |voce )?\\w+r',
    '(?:boa|melhor|uma) (?:ideia|opcao)|pode(?:ria)? (?:te )?(?:ajudar|aliviar|funcionar)|ajudaria|funcionaria',
    'eu \\w+ria|precisa de uma|dose (?:ideal|adequada|certa|deveria)',
    'nao (?:tem|ha) (?:problema|motivo|razao)|pront[ao] para|o mais \\w+ (?:seria|e \\w+r)',
    'proximo passo|funcionar? melhor|mais eficaz|e importante',
    'receit[ae]r?|prescrev(?:a|er)|faz sentido|basta(?:ra|ria)?|(?:e|sera) suficiente|certifique',
  ],
  conditionals: ['\\w{3,}[ei]ria|(?:se|da|fa|tra|ajuda|melhora|alivia|evita)ria|pode'],
  exemptions: [
    '(?:medic[oa]|profissional) pode (?:te )?ajudar',
    '(?:depois de|antes de|apos|ao) \\w+r|pode(?:ria)? (?:estar|ter)',
    `(?:dev|pode|recomend|aconselh|sug|convem|considere|vale a pena|(?:[eo] )?(?:melhor|ideal|importante))\\w* (?:e )?(?:que )?(?:voce )?${NEUTRAL_VERB}`,
    'nao posso (?:recomendar|aconselhar)|nao e uma recomendacao|continue (?:registrando|anotando|\\w+ing)',
    `(?:${METRIC}) pode(?:ria)?|use the`,
  ],
  numberWords:
    'uma?|dois|duas|tres|quatro|cinco|seis|sete|oito|nove|dez|quinze|vinte|\\w+nta|cem|mil|meio',
  rangeWords: 'a|para|ou|e',
};
