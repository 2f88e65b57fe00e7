import type { Catalog } from '../catalog';

export const dataExport: Catalog['dataExport'] = {
  title: 'Exportar',
  contents: {
    title: 'Todo o seu diário',
    description: 'Com notas, programações e ajustes',
  },
  counts: {
    doseLog_one: 'Dose',
    doseLog_other: 'Doses',
    weightEntry_one: 'Pesagem',
    weightEntry_other: 'Pesagens',
    checkIn_one: 'Check-in',
    checkIn_other: 'Check-ins',
    protocol_one: 'Protocolo',
    protocol_other: 'Protocolos',
    workout_one: 'Treino',
    workout_other: 'Treinos',
    supply_one: 'Item de estoque',
    supply_other: 'Itens de estoque',
  },
  countLabel: '{{value}} {{name}}',
  format: 'Formato',
  json: {
    title: 'Backup em JSON',
    description: 'Um arquivo que o Halflight restaura por completo',
    action: 'Exportar JSON',
  },
  csv: {
    title: 'CSV para planilhas',
    description: 'Um zip com tabelas para Excel, Numbers ou Planilhas Google',
    action: 'Exportar CSV',
  },
  busy: 'Preparando o arquivo',
  privacy:
    'O arquivo é criado neste celular e não tem senha. Qualquer pessoa com acesso a ele pode ler seus registros de saúde.',
  firstPullPending:
    'Seu diário ainda não foi todo baixado neste celular, então o arquivo pode ficar incompleto.',
  failure: {
    title: 'Não foi possível compartilhar o arquivo',
    message: 'Seu diário não mudou. Verifique se há espaço livre no celular e tente de novo.',
  },
};
