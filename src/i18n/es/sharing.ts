import type {Translations} from 'src/i18n/types';

export const sharing: Translations['sharing'] = {
  formats: {
    video: {
      title: 'Vídeo',
      subtitle: 'MP4, para cualquier chat',
      progress: 'Creando el vídeo… %{percent}%',
      ready: 'Tu vídeo está listo',
    },
    image: {
      title: 'Imagen',
      subtitle: 'PNG de este momento',
      progress: 'Creando la imagen…',
      ready: 'Tu imagen está lista',
    },
    stepSheet: {
      title: 'Paso a paso',
      subtitle: 'Toda la jugada en una imagen',
      progress: 'Creando el paso a paso…',
      ready: 'Tu paso a paso está listo',
    },
    planSheet: {
      title: 'Ficha de sesión',
      subtitle: 'Páginas A4 que abre cualquiera',
      progress: 'Creando la ficha… %{percent}%',
      ready: 'Tu ficha está lista',
    },
    flowFile: {
      title: 'Archivo de jugada',
      subtitle: 'Tu equipo puede abrirlo y editarlo',
      progress: 'Creando el archivo…',
    },
    noteFile: {
      title: 'Archivo de nota',
      subtitle: 'Tu equipo recibe la nota y sus jugadas',
      progress: 'Creando el archivo…',
    },
  },
  overviewImage: 'PNG de la colocación y el inicio',
  needsAction: 'Añade primero una acción',
  needsEntry: 'Añade primero una tarea',
  invalidAction:
    'Hay que corregir la acción %{number}. Los vídeos y las imágenes terminan antes.',
  numbersOnly: {title: 'Solo dorsales', subtitle: 'Sin nombres en las fichas'},
  errors: {
    failed:
      'No se pudo terminar. Mantén Paralela abierta y comprueba que hay espacio libre.',
    flowTooLarge:
      'Esta jugada es demasiado grande para un archivo. Quita anotaciones o grabaciones.',
    noteTooLarge:
      'Esta nota es demasiado grande para un archivo. Divídela en dos.',
    shareFailed: 'No se pudo compartir. Inténtalo de nuevo.',
    saveFailed: 'No se pudo guardar en Fotos. Inténtalo de nuevo.',
  },
  saveToPhotos: 'Guardar en Fotos',
  savedToPhotos: 'Guardado en Fotos',
  photosDenied:
    'Paralela no tiene permiso para añadir a Fotos. Puedes darlo en los ajustes del dispositivo.',
  preview: 'Vista previa',
  otherFormats: 'Otros formatos',
  pageCount: {one: '%{count} página', other: '%{count} páginas'},
  captions: {
    shirtNumber: '#%{number}',
    pass: '%{actor} pasa a %{target}',
    throughPass: '%{actor} pasa al hueco a %{target}',
    run: '%{actor} se desmarca',
    block: '%{actor} bloquea',
    dribble: '%{actor} conduce',
    shot: '%{actor} tira',
    winBall: '%{actor} roba el balón a %{target}',
    start: 'Posiciones iniciales',
    end: 'Posiciones finales',
    stepNumber: 'Paso %{number} de %{total}',
    pageNumber: 'Página %{number} de %{total}',
    continued: 'Continuación',
  },
  stepSheetFileSuffix: 'pasos',
};
