import type { Catalog } from '../catalog';

export const levels: Catalog['levels'] = {
  title: 'Niveaux',
  estimateLabel: 'Estimation, pas une mesure',
  currentAmount: 'Quantité estimée dans l’organisme, maintenant',
  estimatedAmount: '{{value}} {{unit}}',
  dosesInUnit: 'Doses en {{unit}}',
  span: { label: 'Période du graphique', full: '45 jours', week: '7 jours' },
  legend: {
    logged: 'Doses notées',
    decay: 'Sans autre dose',
    projected: 'Avec les doses prévues',
  },
  chartSummary:
    'Graphique de la quantité estimée dans l’organisme pour {{compound}} ({{dates}}). Elle est actuellement de {{current}} et a atteint au maximum {{peak}} jusqu’ici.',
  separateUnits:
    'Vos doses sont en {{units}}, sans conversion possible. Chaque graphique ne compte que les doses dans sa propre unité : aucun ne montre donc le total.',
  conflict:
    'Ce plan a été modifié sur deux appareils. Ses doses prévues sont donc exclues. Vous pouvez choisir le bon plan dans Accueil.',
  noCompounds: {
    title: 'Pas encore de niveau',
    message:
      'Créez un protocole ou notez une dose pour voir la quantité estimée dans l’organisme au fil du temps.',
    createProtocol: 'Créer un protocole',
  },
  noDoses: {
    title: 'Aucune dose récente',
    message: 'Une estimation apparaît ici dès qu’une dose est notée ou à venir pour {{compound}}.',
  },
  logDose: 'Noter une dose',
  noHalfLife: {
    title: 'Ajoutez une demi-vie et sa source pour voir une estimation',
    message:
      'Halflight n’a pas de demi-vie pour {{compound}}. La notice ou votre pharmacien pourront peut-être vous l’indiquer.',
    action: 'Ajouter la demi-vie',
  },
  halfLife: {
    title: 'Demi-vie',
    value: 'Demi-vie : {{duration}}',
    userSource: 'Votre source : {{source}}',
    edit: 'Modifier la demi-vie',
    explanation:
      'Le temps nécessaire pour que la quantité dans l’organisme diminue de moitié. La demi-vie ne modifie que vos niveaux estimés, jamais votre planning ni vos doses notées.',
    bundled: 'Valeur intégrée : {{duration}}',
    reset: 'Utiliser la valeur intégrée',
    save: 'Enregistrer',
    saved: 'Demi-vie enregistrée',
  },
  method: {
    title: 'Méthode d’estimation',
    description: 'Un modèle simple de vos doses notées',
    modelTitle: 'Le modèle',
    model:
      'Chaque dose notée compte en entier dès l’injection, puis diminue de moitié à chaque demi-vie. L’estimation additionne ce qu’il reste de chacune.',
    formulaTitle: 'Ce qu’il reste d’une dose',
    formula: 'quantité × 0,5 ^ (temps écoulé / demi-vie)',
    linesTitle: 'Les courbes',
    lines: {
      logged:
        'Jusqu’à maintenant, d’après toutes vos doses notées, y compris celles d’avant le début du graphique.',
      decay: 'La baisse de l’estimation à partir de maintenant, si rien d’autre n’est noté.',
      projected:
        'Ajoute les doses futures de votre propre plan. Les doses en retard et les doses sautées sont exclues.',
    },
    limitsTitle: 'Ses limites',
    limits: {
      absorption: {
        title: 'L’absorption n’est pas prise en compte',
        message:
          'Une injection met du temps à être absorbée. Le pic estimé est donc plus précoce et plus élevé que dans votre organisme.',
      },
      variation: {
        title: 'Les demi-vies sont des moyennes',
        message: 'La vôtre peut varier selon votre organisme, votre santé et le produit utilisé.',
      },
      measurement: {
        title: 'Ce n’est pas un taux sanguin',
        message:
          'C’est une quantité dans l’unité de vos doses, qui ne dit rien de l’effet ni de la sécurité.',
      },
      units: {
        title: 'Seuls les mg et les mcg s’additionnent',
        message:
          'Les doses en UI, en mL ou en unités ont des graphiques distincts. Une dose en mL ou en unités compte en mg si vous avez saisi sa quantité en mg.',
      },
    },
    warning:
      'N’utilisez pas cette estimation pour décider du moment d’une injection ou de sa quantité. Parlez de votre traitement à votre médecin.',
  },
};
