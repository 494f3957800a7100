import type {Translations} from 'src/i18n/types';

export const importing: Translations['importing'] = {
  title: 'Importar',
  import: 'Importar',
  defenceModes: {
    auto: 'Defensa automática',
    manual: 'Defensa manual',
    none: 'Sin defensa',
  },
  capHint: 'Las recibidas no cuentan para tus %{max}',
  flowImported: 'Añadida a tus jugadas',
  noteImported: 'Añadida a tus notas',
  writeFailed:
    'No se pudo guardar, así que no se importó nada. Comprueba que hay espacio libre.',
  pickerFailed: 'No se pudieron abrir tus archivos. Inténtalo de nuevo.',
  cannotOpen: 'No se puede abrir este archivo',
  chooseAnother: 'Elegir otro archivo',
  causes: {
    unreadable: 'No se pudo leer. Descárgalo de nuevo.',
    tooLarge: 'Es demasiado grande para ser de Paralela.',
    unknownFormat: 'No es una jugada, nota ni copia de Paralela.',
    newerVersion: 'Necesita una versión más reciente de Paralela.',
    limitExceeded: 'Contiene más de lo que admite Paralela.',
    invalidContent: 'Está dañado o incompleto.',
  },
};
