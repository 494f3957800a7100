import type {Translations} from 'src/i18n/types';

export const newFlow: Translations['newFlow'] = {
  title: 'Nueva jugada',
  kindHints: {tactics: 'La defensa va sola', practice: 'Hasta 20 jugadores'},
  formation: 'Sistema',
  setPlay: 'Estrategia',
  side: 'Lado',
  sides: {left: 'Izquierda', right: 'Derecha'},
  defence: 'Defensa',
  area: 'Zona para un ejercicio en blanco',
  samples: {
    tactics: {
      title: 'Partir del repertorio',
      subtitle: 'Jugadas clásicas, listas para adaptar',
    },
    practice: {
      title: 'Partir de un ejemplo',
      subtitle: 'Rondos, pases y finalización',
    },
  },
  open: 'Abrir la pizarra',
  formationsFailed: 'No se pudieron cargar tus sistemas.',
  defaultTitles: {
    formation: 'Jugada en %{formation}',
    practice: 'Nuevo ejercicio',
  },
};
