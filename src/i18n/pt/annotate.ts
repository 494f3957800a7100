import type {Translations} from 'src/i18n/types';

export const annotate: Translations['annotate'] = {
  tools: {
    pen: 'Caneta',
    arrow: 'Seta',
    shape: 'Forma',
    symbol: 'Símbolo',
    distance: 'Distância',
    text: 'Texto',
  },
  colors: {
    white: 'Branco',
    yellow: 'Amarelo',
    orange: 'Laranja',
    teal: 'Turquesa',
    pink: 'Rosa',
  },
  variants: {
    ellipse: 'Oval',
    rectangle: 'Retângulo',
    triangle: 'Triângulo',
    star: 'Estrela',
    cross: 'Xis',
    check: 'Visto',
    warning: 'Alerta',
  },
  size: 'Mudar o tamanho',
  editText: 'Editar texto',
  addText: 'Adicionar texto',
  delete: 'Excluir anotação',
  dragHint: 'Arraste na quadra para desenhar',
};
