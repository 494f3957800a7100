import type {Translations} from 'src/i18n/types';

export const backup: Translations['backup'] = {
  backUp: {
    title: 'Fazer backup',
    subtitle: 'Salve tudo em um arquivo e guarde fora deste aparelho',
    pending: 'Criando o backup…',
  },
  restore: {
    title: 'Restaurar um backup',
    subtitle: 'Adiciona o que falta e mantém o mais recente',
  },
  openFile: {
    title: 'Abrir uma jogada ou nota',
    subtitle: 'Um arquivo .ffl ou .ffn que você recebeu',
  },
  emptyLibrary: 'Ainda não há nada para o backup. Crie uma jogada primeiro.',
  failed: 'O backup falhou. Confira o espaço livre.',
  tooLarge:
    'Sua biblioteca passa do limite de %{megabytes} MB do backup. Compartilhe e exclua algumas jogadas e tente de novo.',
  unreadable: {
    title: {
      one: '%{count} item não pode entrar no backup',
      other: '%{count} itens não podem entrar no backup',
    },
    message: {
      one: 'Ele está danificado. Continua neste aparelho, mas fica fora do backup.',
      other:
        'Eles estão danificados. Continuam neste aparelho, mas ficam fora do backup.',
    },
    confirm: 'Salvar o resto',
  },
  moreItems: {one: 'e mais %{count}', other: 'e mais %{count}'},
  preview: {
    title: 'Restaurar',
    heading: 'Backup da biblioteca',
    counts: {
      flows: {one: '%{count} jogada', other: '%{count} jogadas'},
      notes: {one: '%{count} nota', other: '%{count} notas'},
      folders: {one: '%{count} pasta', other: '%{count} pastas'},
      formations: {one: '%{count} sistema', other: '%{count} sistemas'},
      members: {one: '%{count} atleta', other: '%{count} atletas'},
    },
    team: 'Time',
    added: {one: '%{count} a adicionar', other: '%{count} a adicionar'},
    updated: {one: '%{count} a atualizar', other: '%{count} a atualizar'},
    teamChanged: 'A restaurar',
    noChange: 'Sem mudança',
    mergeHint:
      'Nada é excluído, e o que for mais recente neste aparelho é mantido.',
    upToDate:
      'Este aparelho já tem tudo o que está no backup, ou uma versão mais recente.',
    overCap: {
      one: '%{count} jogada passa das suas %{max} grátis. Ela volta como Recebida e pode ser editada.',
      other:
        '%{count} jogadas passam das suas %{max} grátis. Elas voltam como Recebidas e podem ser editadas.',
    },
    blocked: {
      one: '%{count} item está danificado neste aparelho e não será substituído. Para usar o do backup, exclua-o e restaure de novo.',
      other:
        '%{count} itens estão danificados neste aparelho e não serão substituídos. Para usar os do backup, exclua-os e restaure de novo.',
    },
    restore: 'Restaurar',
    restored: 'Backup restaurado',
    writeFailed:
      'Não foi possível salvar, então nada mudou. Confira se há espaço livre.',
  },
};
