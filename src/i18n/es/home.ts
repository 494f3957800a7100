import type {Translations} from 'src/i18n/types';

export const home: Translations['home'] = {
  team: 'Equipo',
  settings: 'Ajustes',
  flowCounter: '%{used}/%{max} jugadas',
  flowCounterHint: 'Abre la tienda',
  library: 'Biblioteca',
  tabs: {flow: 'Jugadas', note: 'Notas'},
  newFlow: 'Nueva jugada',
  newNote: 'Nueva nota',
  browseSamples: 'Ver ejercicios de ejemplo',
  defaultNoteTitle: 'Plan de sesión',
  search: {
    flow: 'Buscar jugadas',
    note: 'Buscar notas',
    clear: 'Borrar búsqueda',
  },
  empty: {
    flow: {
      title: 'Aún no hay jugadas',
      message: 'Dibuja una jugada con el dedo.\nLa defensa se mueve sola.',
    },
    note: {
      title: 'Aún no hay notas',
      message:
        'Ordena tus jugadas en una sesión o una charla y reprodúcelas seguidas.',
    },
  },
  emptyFolder: {
    title: 'Esta carpeta está vacía',
    flow: 'Toca + para crear una jugada aquí, o trae una desde su menú.',
    note: 'Toca + para crear una nota aquí, o trae una desde su menú.',
  },
  noResults: {
    title: 'Sin resultados',
    message: 'Prueba con otras palabras o menos filtros.',
  },
  showAll: {flow: 'Ver todas', note: 'Ver todas'},
  card: {
    menu: 'Opciones de %{title}',
    pinned: 'Anclada',
    received: 'Recibida',
    flowCount: {one: '%{count} jugada', other: '%{count} jugadas'},
    minutesUnit: 'min',
    unreadable: 'Está dañada y no se puede abrir',
    delete: 'Eliminar %{title}',
  },
  menu: {
    pin: 'Anclar arriba',
    unpin: 'Desanclar',
    move: 'Mover a una carpeta',
    tags: 'Etiquetas',
    duplicate: 'Duplicar',
  },
  copyTitle: '%{title} (copia)',
  duplicated: 'Copia creada',
  deleteItem: {
    title: '¿Eliminar «%{title}»?',
    flow: 'No se puede deshacer.',
    note: 'Sus jugadas seguirán en tu biblioteca. No se puede deshacer.',
    usedFlow: {
      one: 'No se puede deshacer. La jugada también se quitará de esta nota:',
      other:
        'No se puede deshacer. La jugada también se quitará de estas %{count} notas:',
    },
  },
  folders: {
    title: 'Carpetas',
    all: 'Todas las carpetas',
    none: 'Sin carpeta',
    picker: 'Carpeta: %{name}',
    create: 'Nueva carpeta',
    renameTitle: 'Renombrar carpeta',
    rename: 'Renombrar %{name}',
    delete: 'Eliminar %{name}',
    deleteTitle: '¿Eliminar la carpeta «%{name}»?',
    deleteMessage: 'Todo su contenido seguirá en tu biblioteca.',
    duplicateName: 'Ya tienes una carpeta con ese nombre',
    moved: 'Movida a %{name}',
    removed: 'Sacada de su carpeta',
  },
  tags: {
    newTag: 'Nueva etiqueta',
    placeholder: 'ataque, calentamiento',
    add: 'Añadir etiqueta',
    remove: 'Quitar %{tag}',
    suggestions: 'Tus otras etiquetas',
    tooMany: 'Usa %{max} etiquetas como máximo',
  },
};
