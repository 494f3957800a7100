import type {Translations} from 'src/i18n/types';

export const team: Translations['team'] = {
  title: 'Equipo',
  name: 'Nombre del equipo',
  unnamed: 'Pon nombre a tu equipo',
  members: 'Plantilla',
  memberCount: {one: '%{count} jugador', other: '%{count} jugadores'},
  empty: {
    title: 'Aún no hay jugadores',
    message:
      'Añade tu plantilla una vez y pon sus nombres y dorsales en cualquier jugada.',
  },
  assignHint:
    'Para poner un nombre en la pista, abre una jugada, elige Colocar y toca a un jugador.',
  addMember: 'Añadir jugador',
  editMember: 'Editar jugador',
  editLabel: 'Editar a %{number} %{name}',
  deleteLabel: 'Eliminar a %{number} %{name}',
  deleteTitle: '¿Eliminar a %{number} %{name}?',
  deleteMessage:
    'Su nombre se quitará de todas las jugadas. Las fichas seguirán en la pista.',
  number: 'Dorsal',
  add: 'Añadir',
  addHint: 'Añade a tus jugadores uno tras otro.',
  added: '%{number} %{name} añadido. ¿Quién sigue?',
  errors: {
    nameRequired: 'Escribe un nombre',
    numberInvalid: 'Escribe un número de 0 a %{max}',
    multipleNumbers: 'Pon un dorsal y un nombre en cada línea',
    numberDuplicate: '%{name} ya lleva el %{number}',
  },
  squad: {
    title: 'Pegar una lista',
    label: 'Dorsal y nombre, un jugador por línea',
    placeholder: '1 Marta\n7 Ken\n10 Bruno',
    submit: 'Añadir todos',
    lineError: 'Línea %{line}: %{message}',
    added: {
      one: '%{count} jugador añadido',
      other: '%{count} jugadores añadidos',
    },
  },
  formations: {
    title: 'Mis sistemas',
    saved: 'Sistemas guardados',
    playerCount: {one: '%{count} jugador', other: '%{count} jugadores'},
    empty: {
      title: 'No hay sistemas guardados',
      message:
        'Abre una jugada táctica, arrastra a tus jugadores en Colocar y toca el botón de guardar.',
    },
    usageHint: 'Los sistemas guardados aparecen en Nueva jugada.',
    source: 'Posiciones iniciales',
    sourceHint: 'Tus jugadores y quién tiene el balón',
    noPositions: 'Esta jugada no tiene posiciones que guardar.',
    save: 'Guardar estas posiciones',
    saveTitle: 'Nombre del sistema',
    duplicateName: 'Ya tienes un sistema con ese nombre',
    savedToast: 'Guardado. Elígelo al crear una jugada.',
    deleteLabel: 'Eliminar %{name}',
    deleteTitle: '¿Eliminar «%{name}»?',
    deleteMessage: 'Las jugadas que partieron de él no cambian.',
  },
};
