import type {Translations} from 'src/i18n/types';

export const flow: Translations['flow'] = {
  kinds: {tactics: 'Tática', practice: 'Treino'},
  setPlays: {none: 'Nenhuma', kickin: 'Tiro lateral', corner: 'Escanteio'},
  defenceModes: {auto: 'Auto', manual: 'Manual', none: 'Nenhuma'},
  formations: {powerPlay: 'Goleiro-linha', goalClearance: 'Arremesso de meta'},
  actionCount: {one: '%{count} ação', other: '%{count} ações'},
  actionTypes: {
    pass: 'Passe',
    throughPass: 'Bola enfiada',
    run: 'Deslocamento',
    dribble: 'Condução',
    shot: 'Chute',
    winBall: 'Roubada',
    block: 'Bloqueio',
  },
  teams: {red: 'Vermelho', blue: 'Azul', yellow: 'Amarelo'},
  pieceTypes: {
    attacker: 'Jogador',
    defender: 'Defensor',
    goalkeeper: 'Goleiro',
    free: 'Coringa',
    ball: 'Bola',
    marker: 'Prato',
    cone: 'Cone',
    miniGoal: 'Minigol',
    ladder: 'Escada',
  },
  initials: {goalkeeper: 'G', free: 'C'},
  playback: {
    play: 'Reproduzir',
    pause: 'Pausar',
    speed: 'Velocidade %{speed}',
    loop: 'Repetir',
    scrubber: 'Linha do tempo',
  },
};
