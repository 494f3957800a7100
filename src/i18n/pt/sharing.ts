import type {Translations} from 'src/i18n/types';

export const sharing: Translations['sharing'] = {
  formats: {
    video: {
      title: 'Vídeo',
      subtitle: 'MP4, para qualquer conversa',
      progress: 'Criando o vídeo… %{percent}%',
      ready: 'Seu vídeo está pronto',
    },
    image: {
      title: 'Imagem',
      subtitle: 'PNG deste momento',
      progress: 'Criando a imagem…',
      ready: 'Sua imagem está pronta',
    },
    stepSheet: {
      title: 'Passo a passo',
      subtitle: 'A jogada toda em uma imagem',
      progress: 'Criando o passo a passo…',
      ready: 'Seu passo a passo está pronto',
    },
    planSheet: {
      title: 'Ficha de treino',
      subtitle: 'Páginas A4 que qualquer um abre',
      progress: 'Criando a ficha… %{percent}%',
      ready: 'Sua ficha está pronta',
    },
    flowFile: {
      title: 'Arquivo da jogada',
      subtitle: 'O time pode abrir e editar',
      progress: 'Criando o arquivo…',
    },
    noteFile: {
      title: 'Arquivo da nota',
      subtitle: 'O time recebe a nota e as jogadas',
      progress: 'Criando o arquivo…',
    },
  },
  overviewImage: 'PNG das posições e do início',
  needsAction: 'Adicione uma ação primeiro',
  needsEntry: 'Adicione um item primeiro',
  invalidAction:
    'A ação %{number} precisa de correção. Vídeos e imagens param antes dela.',
  numbersOnly: {title: 'Só números', subtitle: 'Sem os nomes nas peças'},
  errors: {
    failed:
      'Não foi possível concluir. Mantenha o Paralela aberto e confira se há espaço livre.',
    flowTooLarge:
      'Esta jogada é grande demais para um arquivo. Remova anotações ou gravações.',
    noteTooLarge:
      'Esta nota é grande demais para um arquivo. Divida-a em duas.',
    shareFailed: 'Não foi possível compartilhar. Tente de novo.',
    saveFailed: 'Não foi possível salvar em Fotos. Tente de novo.',
  },
  saveToPhotos: 'Salvar em Fotos',
  savedToPhotos: 'Salvo em Fotos',
  photosDenied:
    'O Paralela não tem permissão para adicionar a Fotos. Você pode permitir nos ajustes do aparelho.',
  preview: 'Prévia',
  otherFormats: 'Outros formatos',
  pageCount: {one: '%{count} página', other: '%{count} páginas'},
  captions: {
    shirtNumber: '#%{number}',
    pass: '%{actor} passa para %{target}',
    throughPass: '%{actor} lança %{target} em profundidade',
    run: '%{actor} se desloca',
    block: '%{actor} bloqueia',
    dribble: '%{actor} conduz',
    shot: '%{actor} chuta',
    winBall: '%{actor} rouba a bola de %{target}',
    start: 'Posições iniciais',
    end: 'Posições finais',
    stepNumber: 'Passo %{number} de %{total}',
    pageNumber: 'Página %{number} de %{total}',
    continued: 'Continuação',
  },
  stepSheetFileSuffix: 'passos',
};
