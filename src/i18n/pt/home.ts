import type {Translations} from 'src/i18n/types';

export const home: Translations['home'] = {
  team: 'Time',
  settings: 'Ajustes',
  flowCounter: '%{used}/%{max} jogadas',
  flowCounterHint: 'Abre a loja',
  library: 'Biblioteca',
  tabs: {flow: 'Jogadas', note: 'Notas'},
  newFlow: 'Nova jogada',
  newNote: 'Nova nota',
  browseSamples: 'Ver exercícios de exemplo',
  defaultNoteTitle: 'Plano de treino',
  search: {
    flow: 'Buscar jogadas',
    note: 'Buscar notas',
    clear: 'Limpar a busca',
  },
  empty: {
    flow: {
      title: 'Nenhuma jogada ainda',
      message: 'Desenhe a jogada com o dedo.\nA defesa se move sozinha.',
    },
    note: {
      title: 'Nenhuma nota ainda',
      message:
        'Organize suas jogadas em um treino ou uma preleção e reproduza em sequência.',
    },
  },
  emptyFolder: {
    title: 'Esta pasta está vazia',
    flow: 'Toque em + para criar uma jogada aqui, ou traga uma pelo menu dela.',
    note: 'Toque em + para criar uma nota aqui, ou traga uma pelo menu dela.',
  },
  noResults: {
    title: 'Nada encontrado',
    message: 'Tente outras palavras ou menos filtros.',
  },
  showAll: {flow: 'Ver todas', note: 'Ver todas'},
  card: {
    menu: 'Opções de %{title}',
    pinned: 'Fixada',
    received: 'Recebida',
    flowCount: {one: '%{count} jogada', other: '%{count} jogadas'},
    minutesUnit: 'min',
    unreadable: 'Está danificada e não pode ser aberta',
    delete: 'Excluir %{title}',
  },
  menu: {
    pin: 'Fixar no topo',
    unpin: 'Desafixar',
    move: 'Mover para uma pasta',
    tags: 'Etiquetas',
    duplicate: 'Duplicar',
  },
  copyTitle: '%{title} (cópia)',
  duplicated: 'Cópia criada',
  deleteItem: {
    title: 'Excluir “%{title}”?',
    flow: 'Não é possível desfazer.',
    note: 'As jogadas dela continuam na sua biblioteca. Não é possível desfazer.',
    usedFlow: {
      one: 'Não é possível desfazer. A jogada também sai desta nota:',
      other:
        'Não é possível desfazer. A jogada também sai destas %{count} notas:',
    },
  },
  folders: {
    title: 'Pastas',
    all: 'Todas as pastas',
    none: 'Sem pasta',
    picker: 'Pasta: %{name}',
    create: 'Nova pasta',
    renameTitle: 'Renomear pasta',
    rename: 'Renomear %{name}',
    delete: 'Excluir %{name}',
    deleteTitle: 'Excluir a pasta “%{name}”?',
    deleteMessage: 'Tudo o que está nela continua na sua biblioteca.',
    duplicateName: 'Você já tem uma pasta com esse nome',
    moved: 'Movida para %{name}',
    removed: 'Retirada da pasta',
  },
  tags: {
    newTag: 'Nova etiqueta',
    placeholder: 'ataque, aquecimento',
    add: 'Adicionar etiqueta',
    remove: 'Remover %{tag}',
    suggestions: 'Suas outras etiquetas',
    tooMany: 'Use no máximo %{max} etiquetas',
  },
};
