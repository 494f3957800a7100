import type {Translations} from 'src/i18n/types';

export const samples: Translations['samples'] = {
  title: 'Ejemplos',
  tabs: {practice: 'Ejercicios', tactics: 'Repertorio'},
  position: {
    practice: 'Ejercicio %{number} de %{total}',
    tactics: 'Jugada %{number} de %{total}',
  },
  next: {practice: 'Ejercicio siguiente', tactics: 'Jugada siguiente'},
  use: {practice: 'Usar este ejercicio', tactics: 'Usar esta jugada'},
  playerCount: {one: '%{count} jugador', other: '%{count} jugadores'},
  ballCount: {one: '%{count} balón', other: '%{count} balones'},
  approaches: {
    full: 'Presión total',
    front: 'Presión alta',
    half: 'Bloque medio',
    own: 'Bloque bajo',
  },
  coachingPoint: 'Consigna: %{text}',
  items: {
    square: {
      title: 'Cuadrado de pases',
      aim: 'Calienta el pase y el primer toque. Pasa a la esquina siguiente y sigue al balón.',
      coachingPoint: 'Perfílate antes de que llegue el balón',
    },
    keepAway: {
      title: 'Rondo 4 contra 2',
      aim: 'Conserva a dos toques y busca el pase entre líneas. La pareja que lo pierde entra.',
      coachingPoint: '¿Se separan? Pasa entre los dos',
    },
    threeColorRondo: {
      title: 'Rondo de tres colores',
      aim: 'Reacciona a la pérdida. Dos colores conservan y el que pierde el balón defiende.',
      coachingPoint: '¿La perdió tu color? Presiona ya',
    },
    twoBallSquare: {
      title: 'Cuadrado con dos balones',
      aim: 'Trabaja la visión y el ritmo. Dos balones giran a la vez sin que uno alcance al otro.',
      coachingPoint: 'Pasa y busca el otro balón',
    },
    wallPass: {
      title: 'Pared y finalización',
      aim: 'Supera el cono con una pared y tira al primer toque, por las dos bandas.',
      coachingPoint: 'Cambia de ritmo nada más pasar',
    },
    ladder: {
      title: 'Escalera y control',
      aim: 'Pies rápidos y un control limpio. Lleva el pase por la puerta y finaliza.',
      coachingPoint: 'Cabeza arriba al salir de la escalera',
    },
    counterAttack: {
      title: 'Contraataque 3 contra 2',
      aim: 'Ataca por tres carriles a toda velocidad y busca al libre en el segundo palo.',
      coachingPoint: 'Fija a un defensor antes de pasar',
    },
    fourGoalGame: {
      title: 'Juego de cuatro porterías',
      aim: '3 contra 3 con comodín. Atrae a la defensa a una portería y marca en la otra.',
      coachingPoint: '¿Lado cerrado? Cambia rápido',
    },
    oneTwo: {
      title: 'Pared',
      aim: 'Supera un marcaje estrecho en el ala. Pasa por dentro, arranca y recibe la devolución.',
      coachingPoint: 'Sal cuando tu par mire al balón',
    },
    paralela: {
      title: 'Paralela',
      aim: 'Finta hacia dentro y corre a la espalda del ala rival para recibir junto a la banda.',
      coachingPoint: 'Pícala por la banda, por delante',
    },
    diagonal: {
      title: 'Diagonal',
      aim: 'Si la banda está cerrada, corta a la espalda de tu par hacia el lado contrario.',
      coachingPoint: 'Corta por el lado ciego de tu par',
    },
    pivotLayOff: {
      title: 'Descarga del pívot al segundo palo',
      aim: 'Busca al pívot, llega a la descarga y ponla fuerte al segundo palo.',
      coachingPoint: 'Segundo palo: llega con el balón',
    },
    eight: {
      title: 'El «ocho» en 3-1',
      aim: 'Tres jugadores rotan en ocho hasta que se abre la línea de pase al pívot.',
      coachingPoint: 'Pasa, corta y sal por la otra banda',
    },
    kickInBlock: {
      title: 'Saque de banda con bloqueo',
      aim: 'Bloquea al par del tirador para liberar un tiro al primer toque desde el centro.',
      coachingPoint: 'Espera al bloqueo y luego saca',
    },
    cornerVolley: {
      title: 'Volea en saque de esquina',
      aim: 'Bloquea al último defensor y eleva el balón sobre el resto para volear al otro lado.',
      coachingPoint: 'Déjala caer y volea raso',
    },
    goalClearance: {
      title: 'Saque de meta contra presión',
      aim: 'Atrae la presión hacia tu portería y lanza por encima al pívot.',
      coachingPoint: 'Ven en corto para abrir la espalda',
    },
  },
};
