import type {Translations} from 'src/i18n/types';

export const flow: Translations['flow'] = {
  kinds: {tactics: 'Táctica', practice: 'Ejercicio'},
  setPlays: {none: 'Ninguna', kickin: 'Saque de banda', corner: 'Córner'},
  defenceModes: {auto: 'Auto', manual: 'Manual', none: 'Ninguna'},
  formations: {powerPlay: 'Portero-jugador', goalClearance: 'Saque de meta'},
  actionCount: {one: '%{count} acción', other: '%{count} acciones'},
  actionTypes: {
    pass: 'Pase',
    throughPass: 'Pase al hueco',
    run: 'Desmarque',
    dribble: 'Conducción',
    shot: 'Tiro',
    winBall: 'Robo',
    block: 'Bloqueo',
  },
  teams: {red: 'Rojo', blue: 'Azul', yellow: 'Amarillo'},
  pieceTypes: {
    attacker: 'Jugador',
    defender: 'Defensor',
    goalkeeper: 'Portero',
    free: 'Comodín',
    ball: 'Balón',
    marker: 'Seta',
    cone: 'Cono',
    miniGoal: 'Miniportería',
    ladder: 'Escalera',
  },
  initials: {goalkeeper: 'P', free: 'C'},
  playback: {
    play: 'Reproducir',
    pause: 'Pausa',
    speed: 'Velocidad %{speed}',
    loop: 'Repetir',
    scrubber: 'Línea de tiempo',
  },
};
