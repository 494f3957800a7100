import type {Translations} from 'src/i18n/types';

export const annotate: Translations['annotate'] = {
  tools: {
    pen: 'Lápiz',
    arrow: 'Flecha',
    shape: 'Forma',
    symbol: 'Símbolo',
    distance: 'Distancia',
    text: 'Texto',
  },
  colors: {
    white: 'Blanco',
    yellow: 'Amarillo',
    orange: 'Naranja',
    teal: 'Turquesa',
    pink: 'Rosa',
  },
  variants: {
    ellipse: 'Óvalo',
    rectangle: 'Rectángulo',
    triangle: 'Triángulo',
    star: 'Estrella',
    cross: 'Aspa',
    check: 'Visto',
    warning: 'Aviso',
  },
  size: 'Cambiar tamaño',
  editText: 'Editar texto',
  addText: 'Añadir texto',
  delete: 'Eliminar anotación',
  dragHint: 'Arrastra sobre la pista para dibujar',
};
