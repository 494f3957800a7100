import type {Translations} from 'src/i18n/types';

export const defence: Translations['defence'] = {
  title: 'Defesa',
  approach: 'Pressão',
  approaches: {
    full: 'Quadra toda',
    front: 'Alta',
    half: 'Meia quadra',
    own: 'Baixa',
  },
  pressLine: 'Linha de pressão',
  sliders: {
    cover: 'Cobertura',
    gkDepth: 'Avanço do goleiro',
    speed: 'Velocidade',
    reactionS: 'Tempo de reação',
  },
  shape: 'Desenho defensivo',
  shapes: {Y: 'Y', box: 'Quadrado', diamond: 'Losango'},
  modeHints: {
    manual:
      'Os defensores ficam onde você os colocar até você gravar o movimento.',
    none: 'Só o ataque aparece. Os defensores travados e as gravações são mantidos.',
  },
  marks: {
    title: 'Marcação',
    auto: 'Auto',
    label: 'Marcação de %{defender}',
    pinned: 'Travado, não marca',
    recorded: 'Segue a sua gravação',
    unpin: 'Destravar',
  },
  record: {
    title: 'Gravação',
    start: 'Gravar a defesa',
    needsActions: 'Adicione uma ação e depois grave a defesa.',
    explanation:
      'A jogada roda em meia velocidade enquanto você arrasta um defensor. Grave um por vez.',
    choose: 'Toque no defensor que vai gravar',
    countdown: 'Prepare-se para mover %{defender}',
    recording: 'Arraste %{defender} durante a jogada',
    recorded: '%{defender} gravado',
    nothingRecorded: 'Nada foi gravado',
    redo: 'Refazer',
    clear: 'Apagar',
    redoLabel: 'Gravar %{defender} de novo',
    clearLabel: 'Apagar a gravação de %{defender}',
  },
  check: {
    title: 'Testar jogada',
    subtitle: 'Veja quais passes a defesa pode cortar',
    show: 'Marcar os passes na prancheta',
    verdicts: {open: 'Livre', risky: 'Arriscado', blocked: 'Cortado'},
    result: 'Ação %{number}: %{verdict}',
    replay: 'Reproduzir contra: %{approach}',
    replaying: 'Contra: %{approach}',
    note: 'É um modelo, não uma garantia: compara uma bola a 15 m/s com cada defensor. Toque em uma coluna para ver.',
    noPasses: 'Adicione um passe para ver se ele chega.',
  },
};
