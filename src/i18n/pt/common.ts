import type {Translations} from 'src/i18n/types';

export const common: Translations['common'] = {
  appName: 'Paralela',
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  done: 'Pronto',
  loading: 'Carregando',
  more: 'Mais',
  rename: 'Renomear',
  retry: 'Tentar de novo',
  save: 'Salvar',
  share: 'Compartilhar',
  title: 'Título',
  name: 'Nome',
  required: 'Não pode ficar em branco',
  tooLong: 'Use no máximo %{max} caracteres',
  saveFailed: 'Não foi possível salvar. Tente de novo.',
  deleteFailed: 'Não foi possível excluir. Tente de novo.',
  discard: {
    title: 'Descartar o que você digitou?',
    message: 'Ainda não foi salvo.',
    confirm: 'Descartar',
  },
  unsavedChanges: 'Não foi possível salvar. Nada se perde com o app aberto.',
  loadFailed: {
    title: 'Não foi possível carregar',
    message: 'Nada foi excluído. Tente de novo.',
  },
  crash: {
    title: 'Algo deu errado',
    message: 'O que você salvou está seguro. Abra esta tela de novo.',
  },
  startupFailed: {
    title: 'Não foi possível abrir sua biblioteca',
    message:
      'Nada foi excluído. Confira se o aparelho tem espaço livre e a versão mais recente do Paralela, e tente de novo.',
  },
  time: {
    justNow: 'Agora',
    minutesAgo: 'Há %{minutes} min',
    hoursAgo: 'Há %{hours} h',
    yesterday: 'Ontem',
  },
  datePatterns: {dayMonth: "d 'de' MMM", full: "d 'de' MMM 'de' yyyy"},
  seconds: '%{value} s',
  metres: '%{value} m',
};
