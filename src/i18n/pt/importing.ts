import type {Translations} from 'src/i18n/types';

export const importing: Translations['importing'] = {
  title: 'Importar',
  import: 'Importar',
  defenceModes: {
    auto: 'Defesa automática',
    manual: 'Defesa manual',
    none: 'Sem defesa',
  },
  capHint: 'As recebidas não contam nas suas %{max}',
  flowImported: 'Adicionada às suas jogadas',
  noteImported: 'Adicionada às suas notas',
  writeFailed:
    'Não foi possível salvar, então nada foi importado. Confira se há espaço livre.',
  pickerFailed: 'Não foi possível abrir seus arquivos. Tente de novo.',
  cannotOpen: 'Não é possível abrir este arquivo',
  chooseAnother: 'Escolher outro arquivo',
  causes: {
    unreadable: 'Não foi possível lê-lo. Baixe-o de novo.',
    tooLarge: 'É grande demais para ser do Paralela.',
    unknownFormat: 'Não é uma jogada, nota nem backup do Paralela.',
    newerVersion: 'Ele precisa de uma versão mais nova do Paralela.',
    limitExceeded: 'Ele contém mais do que o Paralela permite.',
    invalidContent: 'Está danificado ou incompleto.',
  },
};
