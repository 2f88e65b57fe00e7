import type { Catalog } from '../catalog';

export const dataImport: Catalog['dataImport'] = {
  title: 'Importar',
  chooseFile: 'Escolher arquivo',
  chooseAnotherFile: 'Escolher outro arquivo',
  pick: {
    title: 'Traga seu histórico',
    message: 'Adicione doses, pesagens e check-ins anteriores. Nada é salvo até você confirmar.',
    sourcesTitle: 'O que você pode importar',
    shotsy: {
      title: 'Shotsy',
      description: 'A exportação em CSV ou JSON',
    },
    spreadsheet: {
      title: 'Qualquer planilha',
      description: 'Salva como CSV, com uma data em cada linha',
    },
    scale: {
      title: 'Apps de balança',
      description: 'CSV de Withings, Renpho, Fitbit e outros',
    },
    backup: {
      title: 'Backup do Halflight',
      description: 'Uma exportação JSON restaura todo o seu diário',
    },
  },
  busy: {
    reading: 'Lendo seu arquivo',
    importing: 'Adicionando ao seu diário',
    message: 'Um histórico longo pode levar alguns segundos.',
  },
  refusals: {
    tooLarge: {
      title: 'Este arquivo é grande demais',
      message: 'O limite é de {{megabytes}} MB. Divida-o em arquivos menores e importe um por vez.',
    },
    tooManyRows: {
      title: 'Este arquivo tem linhas demais',
      message:
        'O limite é de {{rowCount}} linhas. Divida-o em arquivos menores e importe um por vez.',
    },
    workbook: {
      title: 'Salve esta planilha como CSV',
      message:
        'Abra-a no Excel, Numbers ou Planilhas Google, salve como CSV (UTF-8) e escolha esse arquivo.',
    },
    archive: {
      title: 'Primeiro descompacte este arquivo',
      message: 'Abra-o no app Arquivos e escolha um dos arquivos CSV ou JSON que ele contém.',
    },
    document: {
      title: 'Não é possível importar documentos nem imagens',
      message: 'Exporte seu histórico como CSV ou JSON e escolha esse arquivo.',
    },
    notUtf8: {
      title: 'Este arquivo não é um texto UTF-8',
      message:
        'Símbolos como µ seriam lidos incorretamente. Abra-o no seu app de planilhas e salve como CSV (UTF-8).',
    },
    empty: {
      title: 'Este arquivo não tem registros',
      message: 'Exporte-o de novo ou escolha outro arquivo.',
    },
    noTable: {
      title: 'Nenhuma tabela encontrada',
      message:
        'Escolha um arquivo CSV com uma coluna de data e pelo menos mais uma, como dose ou peso.',
    },
    invalidJson: {
      title: 'Este arquivo está corrompido',
      message: 'Ele está incompleto ou foi editado. Exporte-o outra vez e escolha o novo arquivo.',
    },
    unknownJson: {
      title: 'Este arquivo JSON não foi reconhecido',
      message:
        'O Halflight lê o próprio JSON e o do Shotsy. Para outros apps, escolha uma exportação CSV.',
    },
    newerFormat: {
      title: 'Este backup requer uma versão mais recente do Halflight',
      message: 'Atualize o app e escolha o arquivo de novo.',
    },
    unsupportedExportTable: {
      title: 'Esta tabela não pode ser importada sozinha',
      message:
        'Escolha dose_logs.csv, weight_entries.csv ou check_ins.csv. Para restaurar tudo, escolha um backup em JSON.',
    },
    unreadable: {
      title: 'Não foi possível abrir o arquivo',
      message: 'Se ele estiver na nuvem, baixe-o neste celular e tente de novo.',
    },
  },
  mapping: {
    title: 'Sobre seu arquivo',
    intro: 'O arquivo deixa alguns detalhes em aberto. Suas respostas definem como ele é lido.',
    continue: 'Continuar',
    unanswered: 'Escolha uma resposta para continuar.',
    columnsTitle: 'Colunas',
    unnamedColumn: 'Coluna {{number}}',
    unresolved: 'Altere uma coluna para continuar.',
  },
  questions: {
    columns: {
      noDate: 'Qual coluna contém a data?',
      noValues: 'Quais colunas contêm suas doses, pesagens ou check-ins?',
      noAmount: 'Qual coluna contém a quantidade?',
      repeatedRole: 'Só uma coluna pode ser “{{role}}”. Qual delas?',
      description: 'Toque em uma coluna abaixo para alterar o que ela significa.',
    },
    example: 'Um dos valores do seu arquivo é “{{example}}”.',
    dateOrder: {
      title: 'Que data é {{example}}?',
      dayFirst: 'Dia, mês, ano',
      monthFirst: 'Mês, dia, ano',
      yearFirst: 'Ano, mês, dia',
    },
    decimalSeparator: {
      title: 'Que número é {{example}}?',
      decimals: 'Os dígitos após o separador são decimais',
      thousands: 'É um separador de milhares',
    },
    compound: {
      title: 'Qual é o composto quando o arquivo não indica nenhum?',
      label: 'Composto',
    },
    doseUnit: {
      title: 'Qual unidade o arquivo usa para {{compound}}?',
      unnamedTitle: 'Qual unidade o arquivo usa para as doses sem nome de composto?',
    },
    weightUnit: {
      title: 'Qual unidade o arquivo usa para o peso?',
    },
    blankStatus: {
      title_one: '{{value}} dose não está marcada como aplicada. Você a aplicou?',
      title_other: '{{value}} doses não estão marcadas como aplicadas. Você as aplicou?',
      taken: 'Sim, importar com status “Aplicada”',
      untaken: 'Não, deixar de fora',
    },
  },
  roles: {
    ignored: 'Não importada',
    date: 'Data',
    time: 'Horário',
    meridiem: 'AM ou PM',
    compound: 'Composto',
    amount: 'Quantidade',
    compoundAmount: 'Quantidade deste composto',
    doseUnit: 'Unidade da dose',
    equivalentMg: 'Equivalente em mg',
    site: 'Local de aplicação',
    taken: 'Aplicada ou não',
    skipped: 'Pulada ou não',
    extra: 'Dose extra ou não',
    note: 'Nota',
    weight: 'Peso',
    weightUnit: 'Unidade de peso',
    mood: 'Humor, de 1 a 5',
    energy: 'Energia, de 1 a 5',
    appetite: 'Apetite, de 1 a 5',
    sideEffects: 'Lista de efeitos colaterais',
    symptom: 'Intensidade deste efeito colateral',
    dayNote: 'Nota do check-in',
  },
  preview: {
    title: 'Prévia',
    confirm: 'Adicionar ao diário',
    nothingNew: 'Nada novo a adicionar',
    changeMapping: 'Alterar a leitura do arquivo',
    diaryChanged: 'Seu diário mudou. Confira a prévia de novo.',
    firstPullPending:
      'Seu diário ainda não foi todo baixado neste celular, então algumas duplicatas podem não ser detectadas.',
    defaultTime_one: '{{value}} registro não tem horário e será salvo com o padrão ({{time}}).',
    defaultTime_other:
      '{{value}} registros não têm horário e serão salvos com o padrão ({{time}}).',
    newCompounds_one: 'Será adicionado como composto próprio: {{names}}.',
    newCompounds_other: 'Serão adicionados como compostos próprios: {{names}}.',
    truncatedNotes_one: '{{value}} nota será reduzida a {{length}} caracteres.',
    truncatedNotes_other: '{{value}} notas serão reduzidas a {{length}} caracteres.',
    overlapTitle: 'Dois protocolos para o mesmo composto',
    overlap:
      'Você já tem um protocolo para {{names}}, e este backup adiciona outro. Os dois mostrarão doses e enviarão lembretes até você encerrar um deles.',
    samplesTitle: 'Alguns registros',
    checkIn: 'Check-in',
    showMore: 'Ver mais ({{value}})',
  },
  duplicateWrites: {
    title: 'Duplicatas',
    include_one: 'Importar {{value}} duplicata',
    include_other: 'Importar {{value}} duplicatas',
    description:
      'Os registros que já estão no seu diário ou se repetem no arquivo ficam de fora, a menos que você ative esta opção.',
  },
  deletedRecordWrites: {
    title: 'Excluídos depois deste backup',
    include_one: 'Restaurar {{value}} registro excluído',
    include_other: 'Restaurar {{value}} registros excluídos',
    description: 'O que você excluiu continua excluído, a menos que você ative esta opção.',
  },
  notImported: {
    title: 'Fica de fora',
    columns_one: '{{value}} coluna',
    columns_other: '{{value}} colunas',
    untaken_one: '{{value}} dose não aplicada',
    untaken_other: '{{value}} doses não aplicadas',
    untakenDescription: 'Doses previstas, puladas ou perdidas segundo o arquivo',
    unchanged_one: '{{value}} registro que você já tem',
    unchanged_other: '{{value}} registros que você já tem',
    unchangedDescription: 'Sem diferenças entre seu diário e o backup',
    newer_one: '{{value}} registro editado depois',
    newer_other: '{{value}} registros editados depois',
    newerDescription: 'Sua versão mais recente é mantida',
    consent: 'Assinatura e consentimento',
    consentDescription: 'Um arquivo nunca ativa o Pro, o Coach nem as estatísticas de uso',
  },
  rowErrors: {
    title_one: '{{value}} registro não pode ser importado',
    title_other: '{{value}} registros não podem ser importados',
    line: 'Linha {{line}}',
    entry: 'Registro {{line}}',
    unclosedQuote: 'Há aspas fora do lugar, então nada foi lido daqui até a linha {{value}}.',
    otherTable: 'Há outra tabela daqui até a linha {{value}}. Importe-a como um arquivo separado.',
    extraCells: 'Há mais células que no cabeçalho. Veja se há uma vírgula sobrando.',
    splitNumber: '“{{value}}” está dividido em duas colunas. Veja se há uma vírgula sobrando.',
    missingDate: 'Falta a data.',
    invalidDate: '“{{value}}” não é uma data válida e completa.',
    futureDate: 'A data e o horário estão no futuro.',
    invalidTime: '“{{value}}” não é um horário.',
    missingCompound: 'A dose está sem composto.',
    invalidCompound: '“{{value}}” não é um único composto com uma única quantidade.',
    missingAmount: 'A dose está sem quantidade.',
    invalidAmount: '“{{value}}” não é uma única quantidade.',
    amountOutOfRange:
      'A quantidade “{{value}}” deve ser maior que 0 e não passar de {{maxAmount}}.',
    unknownUnit: 'A unidade “{{value}}” não foi reconhecida.',
    conflictingUnits: 'Há duas unidades diferentes: {{value}}.',
    unknownStatus: '“{{value}}” não indica se a dose foi aplicada.',
    invalidWeight: '“{{value}}” não é um peso.',
    weightOutOfRange: 'O peso {{value}} não está entre {{minWeight}} e {{maxWeight}}.',
    invalidRating: 'A avaliação “{{value}}” não é um número inteiro de 1 a 5.',
    conflictingRatings: 'A linha {{value}} tem avaliações diferentes para o mesmo dia.',
    invalidSeverity: '“{{value}}” não indica se você teve o efeito colateral.',
    invalidRecord: 'Este registro em “{{value}}” tem um valor ausente ou inválido.',
  },
  done: {
    title: 'Adicionado ao seu diário',
    message: 'Se algo parecer errado, você pode desfazer a importação aqui.',
    viewHistory: 'Ver histórico de doses',
    viewWeights: 'Ver pesagens',
    undo: 'Desfazer importação',
    undone: 'Importação desfeita',
  },
};
