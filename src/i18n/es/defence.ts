import type {Translations} from 'src/i18n/types';

export const defence: Translations['defence'] = {
  title: 'Defensa',
  approach: 'Presión',
  approaches: {
    full: 'Toda la pista',
    front: 'Alta',
    half: 'Media pista',
    own: 'Pista propia',
  },
  pressLine: 'Línea de presión',
  sliders: {
    cover: 'Coberturas',
    gkDepth: 'Salida del portero',
    speed: 'Velocidad',
    reactionS: 'Tiempo de reacción',
  },
  shape: 'Dibujo defensivo',
  shapes: {Y: 'Y', box: 'Cuadrado', diamond: 'Rombo'},
  modeHints: {
    manual:
      'Los defensores se quedan donde los pongas hasta que grabes su movimiento.',
    none: 'Solo se ve el ataque. Se conservan los defensores fijados y las grabaciones.',
  },
  marks: {
    title: 'Marcaje',
    auto: 'Auto',
    label: 'Marca de %{defender}',
    pinned: 'Fijado, sin marca',
    recorded: 'Sigue tu grabación',
    unpin: 'Soltar',
  },
  record: {
    title: 'Grabación',
    start: 'Grabar la defensa',
    needsActions: 'Añade primero una acción y luego graba la defensa.',
    explanation:
      'La jugada va a media velocidad mientras arrastras a un defensor. Grábalos de uno en uno.',
    choose: 'Toca el defensor que vas a grabar',
    countdown: 'Prepárate para mover a %{defender}',
    recording: 'Arrastra a %{defender} durante la jugada',
    recorded: '%{defender} grabado',
    nothingRecorded: 'No se ha grabado nada',
    redo: 'Repetir',
    clear: 'Borrar',
    redoLabel: 'Volver a grabar a %{defender}',
    clearLabel: 'Borrar la grabación de %{defender}',
  },
  check: {
    title: 'Comprobar jugada',
    subtitle: 'Mira qué pases puede cortar la defensa',
    show: 'Marcar los pases en la pizarra',
    verdicts: {open: 'Libre', risky: 'Arriesgado', blocked: 'Cortado'},
    result: 'Acción %{number}: %{verdict}',
    replay: 'Reproducir contra: %{approach}',
    replaying: 'Contra: %{approach}',
    note: 'Es un modelo, no una garantía: compara un balón a 15 m/s con cada defensor. Toca una columna para verla.',
    noPasses: 'Añade un pase para ver si llega.',
  },
};
