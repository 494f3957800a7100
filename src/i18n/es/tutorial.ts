import type {Translations} from 'src/i18n/types';

export const tutorial: Translations['tutorial'] = {
  title: 'Tu primera jugada',
  flowTitle: 'Mi primera jugada',
  skip: 'Saltar',
  finish: 'Terminar',
  progress: 'Paso %{number} de %{total}',
  steps: {
    pass: {
      title: 'Toca para pasar',
      message: 'El 4 tiene el balón. Toca al 7 y mira cómo bascula la defensa.',
      correction: 'Primero toca a un jugador rojo para pasar',
    },
    run: {
      title: 'Traza un desmarque',
      message: 'Pon el dedo sobre el 4 y dibuja su carrera.',
      correction: 'Ahora arrastra desde un jugador rojo sin balón',
    },
    shot: {
      title: 'Toca la portería para tirar',
      message: 'El balón va al punto de la portería que toques.',
      correction: 'Ahora toca la portería',
    },
    play: {
      title: 'Reprodúcela',
      message: 'Paralela ajusta los tiempos y mueve la defensa por ti.',
      correction: 'Ahora pulsa el botón rojo de reproducir',
    },
    done: {title: 'Una jugada en tres gestos'},
  },
};
