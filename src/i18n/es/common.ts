import type {Translations} from 'src/i18n/types';

export const common: Translations['common'] = {
  appName: 'Paralela',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  more: 'Más',
  rename: 'Renombrar',
  retry: 'Reintentar',
  save: 'Guardar',
  share: 'Compartir',
  title: 'Título',
  name: 'Nombre',
  required: 'No puede quedar vacío',
  tooLong: 'Usa %{max} caracteres como máximo',
  saveFailed: 'No se pudo guardar. Inténtalo de nuevo.',
  deleteFailed: 'No se pudo eliminar. Inténtalo de nuevo.',
  discard: {
    title: '¿Descartar lo que has escrito?',
    message: 'Aún no se ha guardado.',
    confirm: 'Descartar',
  },
  unsavedChanges:
    'No se pudo guardar. Tu trabajo se conserva mientras no cierres la app.',
  loadFailed: {
    title: 'No se pudo cargar',
    message: 'No se ha borrado nada. Inténtalo de nuevo.',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tu trabajo guardado está a salvo. Vuelve a abrir esta pantalla.',
  },
  startupFailed: {
    title: 'No se puede abrir tu biblioteca',
    message:
      'No se ha borrado nada. Comprueba que el dispositivo tiene espacio libre y la última versión de Paralela, e inténtalo de nuevo.',
  },
  time: {
    justNow: 'Ahora',
    minutesAgo: 'Hace %{minutes} min',
    hoursAgo: 'Hace %{hours} h',
    yesterday: 'Ayer',
  },
  datePatterns: {dayMonth: 'd MMM', full: 'd MMM yyyy'},
  seconds: '%{value} s',
  metres: '%{value} m',
};
