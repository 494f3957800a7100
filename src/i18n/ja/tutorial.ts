import type {Translations} from 'src/i18n/types';

export const tutorial: Translations['tutorial'] = {
  title: 'はじめてのプレー',
  flowTitle: 'はじめてのプレー',
  skip: 'スキップ',
  finish: '完了',
  progress: 'ステップ %{number}/%{total}',
  steps: {
    pass: {
      title: '味方をタップしてパス',
      message: 'ボールは4番です。7番をタップすると守備が動きます。',
      correction: 'まず赤の選手をタップしてパスしましょう',
    },
    run: {
      title: 'なぞってラン',
      message: '4番に指を置いて、走るコースを描きましょう。',
      correction: 'ボールを持っていない赤の選手からなぞりましょう',
    },
    shot: {
      title: 'ゴールをタップしてシュート',
      message: 'タップしたコースにボールが飛びます。',
      correction: '次はゴールをタップしましょう',
    },
    play: {
      title: '再生してみよう',
      message: 'タイミングも守備の動きも、Paralelaが自動で付けます。',
      correction: '赤い再生ボタンを押しましょう',
    },
    done: {title: '3回の操作でプレーが完成'},
  },
};
