import type { Catalog } from '../catalog';

export const levels: Catalog['levels'] = {
  title: 'Níveis',
  estimateLabel: 'Estimativa, não medição',
  currentAmount: 'Quantidade estimada no corpo, agora',
  estimatedAmount: '{{value}} {{unit}}',
  dosesInUnit: 'Doses em {{unit}}',
  span: {
    label: 'Período do gráfico',
    full: '45 dias',
    week: '7 dias',
  },
  legend: {
    logged: 'Doses registradas',
    decay: 'Sem novas doses',
    projected: 'Com doses programadas',
  },
  chartSummary:
    'Gráfico da quantidade estimada de {{compound}} no corpo ({{dates}}). Agora é de {{current}}, e o máximo até agora foi de {{peak}}.',
  separateUnits:
    'Suas doses estão em {{units}}, que não permitem conversão entre si. Cada gráfico conta só as doses na própria unidade, então nenhum mostra o total.',
  conflict:
    'Este plano foi alterado em dois dispositivos, então as doses programadas dele ficam de fora. Você pode escolher o plano certo em Início.',
  noCompounds: {
    title: 'Nenhum nível ainda',
    message:
      'Crie um protocolo ou registre uma dose para ver a quantidade estimada no corpo ao longo do tempo.',
    createProtocol: 'Criar protocolo',
  },
  noDoses: {
    title: 'Nenhuma dose recente',
    message:
      'Uma estimativa aparecerá aqui quando houver uma dose de {{compound}} registrada ou próxima.',
  },
  logDose: 'Registrar dose',
  noHalfLife: {
    title: 'Adicione uma meia-vida e a fonte para ver uma estimativa',
    message:
      'O Halflight não tem uma meia-vida para {{compound}}. A bula ou seu farmacêutico podem ter essa informação.',
    action: 'Adicionar meia-vida',
  },
  halfLife: {
    title: 'Meia-vida',
    value: 'Meia-vida: {{duration}}',
    userSource: 'Sua fonte: {{source}}',
    edit: 'Editar meia-vida',
    explanation:
      'O tempo que a quantidade no corpo leva para cair pela metade. Só altera suas estimativas de nível, nunca sua programação nem seus registros.',
    bundled: 'Valor do app: {{duration}}',
    reset: 'Usar o valor do app',
    save: 'Salvar meia-vida',
    saved: 'Meia-vida salva',
  },
  method: {
    title: 'Como é estimado',
    description: 'Um modelo simples das suas doses registradas',
    modelTitle: 'O modelo',
    model:
      'Cada dose registrada conta por inteiro desde o momento da aplicação e depois cai pela metade a cada meia-vida. A estimativa soma o que resta de todas elas.',
    formulaTitle: 'O que resta de uma dose',
    formula: 'quantidade × 0,5 ^ (tempo decorrido / meia-vida)',
    linesTitle: 'As linhas',
    lines: {
      logged:
        'Até agora, com base em todas as doses que você registrou, inclusive as anteriores ao início do gráfico.',
      decay: 'Como a estimativa cai a partir de agora se nada mais for registrado.',
      projected:
        'Soma as doses futuras do seu próprio plano. As doses atrasadas e as puladas ficam de fora.',
    },
    limitsTitle: 'As limitações',
    limits: {
      absorption: {
        title: 'Não considera a absorção',
        message:
          'Uma injeção leva tempo para ser absorvida, então o pico da estimativa vem antes e é mais alto que o do seu corpo.',
      },
      variation: {
        title: 'Meias-vidas são médias',
        message: 'A sua pode variar conforme seu corpo, sua saúde e o produto que você usa.',
      },
      measurement: {
        title: 'Não é um nível no sangue',
        message:
          'É uma quantidade na unidade das suas doses e não diz nada sobre efeito ou segurança.',
      },
      units: {
        title: 'Só mg e mcg se somam entre si',
        message:
          'As doses em UI, mL ou unidades ficam em gráficos separados. Uma dose em mL ou unidades conta como mg se você informou a quantidade dela em mg.',
      },
    },
    warning:
      'Não use esta estimativa para decidir quando nem quanto aplicar. Fale sobre o tratamento com seu profissional de saúde.',
  },
};
