import type {Translations} from 'src/i18n/types';

export const backup: Translations['backup'] = {
  backUp: {
    title: 'Hacer copia de seguridad',
    subtitle: 'Guarda todo en un archivo, fuera de este dispositivo',
    pending: 'Creando la copia…',
  },
  restore: {
    title: 'Restaurar una copia',
    subtitle: 'Añade lo que falta y conserva lo más reciente',
  },
  openFile: {
    title: 'Abrir una jugada o nota',
    subtitle: 'Un archivo .ffl o .ffn que te hayan enviado',
  },
  emptyLibrary: 'Aún no hay nada que copiar. Crea primero una jugada.',
  failed: 'No se pudo hacer la copia. Revisa el espacio libre.',
  tooLarge:
    'Tu biblioteca supera el límite de %{megabytes} MB por copia. Comparte y elimina algunas jugadas e inténtalo de nuevo.',
  unreadable: {
    title: {
      one: 'No se puede copiar %{count} elemento',
      other: 'No se pueden copiar %{count} elementos',
    },
    message: {
      one: 'Está dañado. Seguirá en este dispositivo, pero no entrará en la copia.',
      other:
        'Están dañados. Seguirán en este dispositivo, pero no entrarán en la copia.',
    },
    confirm: 'Copiar el resto',
  },
  moreItems: {one: 'y %{count} más', other: 'y %{count} más'},
  preview: {
    title: 'Restaurar',
    heading: 'Copia de seguridad',
    counts: {
      flows: {one: '%{count} jugada', other: '%{count} jugadas'},
      notes: {one: '%{count} nota', other: '%{count} notas'},
      folders: {one: '%{count} carpeta', other: '%{count} carpetas'},
      formations: {one: '%{count} sistema', other: '%{count} sistemas'},
      members: {one: '%{count} jugador', other: '%{count} jugadores'},
    },
    team: 'Equipo',
    added: {one: '%{count} por añadir', other: '%{count} por añadir'},
    updated: {one: '%{count} por actualizar', other: '%{count} por actualizar'},
    teamChanged: 'Por restaurar',
    noChange: 'Sin cambios',
    mergeHint:
      'No se borra nada y se conserva lo más reciente de este dispositivo.',
    upToDate:
      'Este dispositivo ya tiene todo lo de esta copia, o una versión más reciente.',
    overCap: {
      one: '%{count} jugada supera tus %{max} gratuitas. Volverá como Recibida y podrás editarla.',
      other:
        '%{count} jugadas superan tus %{max} gratuitas. Volverán como Recibidas y podrás editarlas.',
    },
    blocked: {
      one: '%{count} elemento está dañado en este dispositivo y no se sustituirá. Para usar el de la copia, elimínalo y restaura de nuevo.',
      other:
        '%{count} elementos están dañados en este dispositivo y no se sustituirán. Para usar los de la copia, elimínalos y restaura de nuevo.',
    },
    restore: 'Restaurar',
    restored: 'Copia restaurada',
    writeFailed:
      'No se pudo guardar, así que nada ha cambiado. Comprueba que hay espacio libre.',
  },
};
