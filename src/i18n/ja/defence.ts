import type {Translations} from 'src/i18n/types';

export const defence: Translations['defence'] = {
  title: '守備',
  approach: '守り方',
  approaches: {full: 'オール', front: '前プレ', half: 'ハーフ', own: '自陣'},
  pressLine: 'プレスライン',
  sliders: {
    cover: 'カバーリングの意識',
    gkDepth: 'ゴレイロの高さ',
    speed: 'スピード',
    reactionS: '反応の遅れ',
  },
  shape: '守備の形',
  shapes: {Y: 'イプシロン', box: 'ボックス', diamond: 'ダイヤモンド'},
  modeHints: {
    manual: '動きを記録するまで、守備の選手は置いた位置から動きません。',
    none: '攻撃だけを表示します。固定と記録は残ります。',
  },
  marks: {
    title: 'マーク',
    auto: '自動',
    label: '%{defender}のマーク',
    pinned: '固定中（マークなし）',
    recorded: '記録どおりに動きます',
    unpin: '固定を解除',
  },
  record: {
    title: '動きの記録',
    start: '守備を記録',
    needsActions: '先にアクションを追加すると、守備の動きを記録できます。',
    explanation:
      '半分の速さで再生しながら、守備の選手を1人ずつ動かして記録します。',
    choose: '記録する守備の選手をタップ',
    countdown: '%{defender}を動かす準備',
    recording: '再生に合わせて%{defender}をドラッグ',
    recorded: '%{defender}を記録済み',
    redo: 'やり直す',
    clear: '消去',
    redoLabel: '%{defender}を記録し直す',
    clearLabel: '%{defender}の記録を消去',
  },
  check: {
    title: 'プレーをチェック',
    subtitle: 'カットされそうなパスを確認',
    show: 'ボードに判定を表示',
    verdicts: {open: '通る', risky: '危険', blocked: 'カット'},
    result: 'アクション%{number}：%{verdict}',
    replay: '「%{approach}」を相手に再生',
    replaying: '相手の守備：%{approach}',
    note: '秒速15 mのボールと守備の到達時間を比べたモデル上の目安です。列をタップすると再生します。',
    noPasses: 'パスを追加すると、通るかどうかを確認できます。',
  },
};
