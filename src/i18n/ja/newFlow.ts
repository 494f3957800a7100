import type {Translations} from 'src/i18n/types';

export const newFlow: Translations['newFlow'] = {
  title: '新しいフロー',
  kindHints: {tactics: '守備が自動で動く', practice: '最大20人まで'},
  formation: 'フォーメーション',
  setPlay: 'セットプレー',
  side: 'サイド',
  sides: {left: '左', right: '右'},
  defence: '守備',
  area: '白紙から作る範囲',
  samples: {
    tactics: {title: '戦術集から始める', subtitle: '定番の動きをアレンジ'},
    practice: {
      title: 'サンプル練習から始める',
      subtitle: 'ロンド、パス、シュート',
    },
  },
  open: 'ボードを開く',
  formationsFailed: '保存したフォーメーションを読み込めませんでした。',
  defaultTitles: {formation: '%{formation}の戦術', practice: '新しい練習'},
};
