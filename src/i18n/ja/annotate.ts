import type {Translations} from 'src/i18n/types';

export const annotate: Translations['annotate'] = {
  tools: {
    pen: 'ペン',
    arrow: '矢印',
    shape: '図形',
    symbol: '記号',
    distance: '距離',
    text: 'テキスト',
  },
  colors: {
    white: '白',
    yellow: '黄',
    orange: 'オレンジ',
    teal: '青緑',
    pink: 'ピンク',
  },
  variants: {
    ellipse: '円',
    rectangle: '四角',
    triangle: '三角',
    star: '星',
    cross: 'バツ',
    check: 'チェック',
    warning: '注意',
  },
  size: 'サイズを変更',
  editText: 'テキストを編集',
  addText: 'テキストを追加',
  delete: '書き込みを削除',
  dragHint: 'コートをなぞって描きます',
};
