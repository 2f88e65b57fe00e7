import type { AdviceLexicon } from './types';

const METRIC = 'apetite|humor|energia|peso|nauseas?|enjoo|fadiga|padrao|tendencia';

export const PORTUGUESE_LEXICON: AdviceLexicon = {
  stopWords: "voce|seus?|suas?|nao|uma|em|com(?!')|os|das|nas?|ao|foi|apos|depois|pel[ao]",
  treatmentTerms: [
    '(?:micro)?doses?|dosagem|injec\\w+|aplicac\\w+|picadas?|canetas?|frascos?|quantidades?',
    'medicamentos?|medicacao|remedios?|compostos?|peptideos?|suplementos?|tratamento|terapia',
    'protocolo|programacao|esquema|intervalo|uma pausa|a proxima(?! semana)|metade',
  ],
  dosingVerbs: [
    '(?:toma|injeta|aplica|administra|usa|comeca|inicia|retoma|experimenta|adiciona)(?:r|-l[ao])',
    '(?:aumenta|subi|eleva|baixa|reduzi|diminui|dobra|duplica|ajusta|mante)(?:r|-l[ao])',
    '(?:para|suspende|interrompe|pausa|pula|omiti|dividi|fraciona|espera)(?:r|-l[ao])',
    '(?:troca|muda|adia|atrasa|antecipa|adianta|espaca)(?:r|-l[ao])|(?:passar|voltar) para|(?:continuar|ficar|seguir) (?:com|como|em|assim)',
  ],
  moodMarkers: {
    modal: [
      'dev(?:e|em|emos|ia|a)|tem (?:que|de)|pode(?:m|mos)?|possa|precis[aeo]m?|da (?:para|pra)|que tal|por que nao',
    ],
    conditional: ['(?:\\w{3,}[aei]|se|da|fa|te|tra|i|\\w*po)riam?|e se|talvez'],
    future: [
      '(?:\\w{3,}(?:[ae]|(?<!e)i)|se|da|fa|te|tra|i)rao?|va[io] (?:se |te )?\\w+r|amanha|a partir de agora|por enquanto|proxim[ao] (?:vez|passo)',
    ],
    evaluative: [
      'recomend\\w+|\\w*aconselh\\w+|sugiro|proponho|conselho|sugestao|dica|considere|avalie|pense em',
      'bom|boa|melhor(?:es)?|ideal|otim[ao]|preferivel|(?:sensat|logic)[ao]|razoavel|prudente|faz sentido|convem',
      '(?:segur|perigos|arriscad)[ao]|risco|erro|aceitavel|tudo bem|(?:nao (?:tem|ha)|sem) (?:problema|motivo|razao)',
      '(?:adequad|apropriad|indicad|corret|cert|excessiv)[ao]|demais|(?:e|na|seja|chegou) (?:a |o )?(?:hora|momento) de|pront[ao] para',
      'importante|essencial|fundamental|(?:des)?necessari[ao]|(?:in)?suficiente|basta|justific\\w+|certifique',
      'eficaz|ajuda|util|benefic\\w+|vale|a pena|merece|opc(?:ao|oes)|alternativa|ideia|solucao|jeito|caminho|gente|pessoas|pacientes',
    ],
  },
  imperatives: [
    'tome|use|comece|inicie|retome|experimente|tente|adicione|continue|siga|mantenha|fique|permaneca',
    'aumente|suba|eleve|baixe|reduza|diminua|dobre|duplique|ajuste|corte|volte|faca|prefira|escolha',
    'pare|deixe|suspenda|interrompa|pause|pule|omita|evite|divida|fracione|ultrapasse',
    'troque|substitua|mude|passe|adie|atrase|antecipe|adiante|espere|aguarde|espace|estique|encurte',
  ],
  imperativeForm:
    '(?!(?:voce|desde|ate|entre|durante|sobre|para|toda|agora|embora|somente|era|houve|teve|falta|existe|aparece|consta)\\b)\\w{2,}[ae]',
  determiners: '[ao]s?|uma?|seus?|suas?',
  dosingCommands: 'injete|aplique',
  conjunctions: 'mas|ou|entao|(?<!melhor |ideal |importante )e',
  clauseOpeners: 'por favor|so|apenas|depois|agora|nao|nunca|hoje|\\w+mente',
  referralVerbs:
    '(?:fal|convers|consult|pergunt|procur|contat)(?:e|ar)|discut(?:a|ir|id[ao])|ligar|ligue|buscar|busque',
  diaryVerbs: [
    '(?:registr|anot|revis|compar)(?:ar|ando|e)|decidi(?:r|d[ao])|interpretar',
    'ver|dizer|saber|mostrar|confirmar|esclarecer|determinar|concluir|refletir|explicar|indicar|variar|falta(?:r|ndo)',
    '(?:relacionad|ligad|associad)[ao]s?|relacao|acaso|coincidencia',
  ],
  maxWordsBeforeVerb: 3,
  descriptivePhrases: [
    '(?:medic[oa]|profissional|farmaceutic[oa]) pode(?:ra)?(?: aconselhar)?|ajuda medica|procure ajuda',
    'nao posso (?:recomendar|aconselhar)|nao e uma recomendacao|conselho medico',
    '(?:depois de|antes de|apos|ao) \\w+r|(?:secund|prim|contr)aria|(?:comp|sep)ara',
    `(?:${METRIC}) pode(?:m|ria)?(?! melhorar| aliviar| passar)`,
    `(?:${METRIC}) (?:e|foi|era|ficou|esteve) (?:\\w+ )?(?:melhor|bom|boa)|sentiu melhor|melhor (?:${METRIC}|semana|mes)`,
    'precis[ao] de mais (?:dados|registros|pesagens)',
  ],
  numberWords:
    'uma?|dois|duas|tres|quatro|cinco|seis|sete|oito|nove|dez|quinze|vinte|\\w+nta|cem|mil|meio',
  rangeWords: 'a|para|ou|e',
};
