import type {Translations} from 'src/i18n/types';

export const notes: Translations['notes'] = {
  title: 'Nota',
  description: 'Descripción',
  minutes: '%{minutes} min',
  units: {minutes: 'min', totalMinutes: 'min en total'},
  total: '%{minutes} min en total',
  timeRange: '%{start}–%{end} min',
  position: '%{position} de %{total}',
  flowCount: {one: '%{count} jugada', other: '%{count} jugadas'},
  entryCount: {one: '%{count} tarea', other: '%{count} tareas'},
  untitledActivity: 'Actividad',
  unreadableFlow: 'No se puede leer esta jugada',
  plan: 'Plan',
  addFlow: 'Añadir jugada',
  addActivity: 'Actividad',
  play: 'Reproducir todo',
  entryLimit: 'Una nota admite hasta %{max} tareas',
  removed: 'Se quitó «%{title}»',
  undo: 'Deshacer',
  refreshFailed:
    'No se pudieron actualizar los dibujos. Vuelve a abrir la nota.',
  empty: {
    title: 'Aún no hay nada',
    message:
      'Añade jugadas para una sesión, tu estrategia o las normas del equipo, y reprodúcelas en orden.',
  },
  details: {
    title: 'Detalles de la nota',
    edit: 'Editar título y descripción',
    addDescription: 'Añadir una descripción',
    descriptionHint: '¿Con qué debe quedarse el equipo?',
  },
  entry: {
    label: '%{title}, %{minutes} min',
    minutes: 'Minutos',
    invalidMinutes: 'Escribe un número entero de 0 a %{max}',
    descriptionHint: 'Consignas, reglas, variantes',
    previous: 'Tarea anterior',
    next: 'Tarea siguiente',
    moveEarlier: 'Adelantar',
    moveLater: 'Retrasar',
    remove: 'Quitar de la nota',
    openFlow: 'Ver pizarra',
    play: 'Desde aquí',
  },
  invalidForm: {
    title: '¿Cerrar sin corregir?',
    message:
      'El texto demasiado largo se recortará. Los demás campos marcados volverán a su valor anterior.',
    confirm: 'Cerrar igualmente',
  },
  activities: {
    title: 'Añadir una actividad sin dibujo',
    warmUp: 'Calentamiento',
    waterBreak: 'Pausa para beber',
    teamTalk: 'Charla',
    match: 'Partido',
    coolDown: 'Vuelta a la calma',
    other: 'Otra cosa',
  },
  picker: {
    search: 'Buscar jugadas',
    clearSearch: 'Borrar búsqueda',
    alreadyAdded: 'Ya está en esta nota',
    hint: 'Toca las jugadas en el orden que quieras',
    add: {one: 'Añadir %{count} jugada', other: 'Añadir %{count} jugadas'},
    newFlow: 'Nueva jugada',
    empty: {
      title: 'Aún no hay jugadas',
      message: 'Dibuja una jugada o un ejercicio y añádelo a esta nota.',
    },
    noResults: {
      title: 'Sin resultados',
      message: 'Prueba con otro título u otra etiqueta.',
    },
  },
  presenter: {
    exit: 'Salir de la presentación',
    showPlan: 'Muestra la descripción completa y el plan',
    unreadableFlow: 'No se puede mostrar el dibujo de esta tarea.',
    invalidAction:
      'Se detiene antes de la acción %{position}, que hay que corregir',
    empty: {
      title: 'Nada que reproducir',
      message: 'Vuelve atrás y añade una jugada a esta nota.',
    },
    end: {title: 'Eso es todo', playAgain: 'Ver de nuevo'},
  },
};
