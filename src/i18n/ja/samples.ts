import type {Translations} from 'src/i18n/types';
import {createPluralForms} from './createPluralForms';

export const samples: Translations['samples'] = {
  title: 'サンプル',
  tabs: {practice: '練習', tactics: '戦術集'},
  position: {
    practice: '練習 %{number}/%{total}',
    tactics: '戦術 %{number}/%{total}',
  },
  next: {practice: '次の練習', tactics: '次の戦術'},
  use: {practice: 'この練習を使う', tactics: 'この戦術を使う'},
  playerCount: createPluralForms('%{count}人'),
  ballCount: createPluralForms('ボール%{count}個'),
  approaches: {
    full: 'オールコート',
    front: '前プレ',
    half: 'ハーフ',
    own: '自陣',
  },
  coachingPoint: 'ポイント：%{text}',
  items: {
    square: {
      title: 'スクエアパス',
      aim: 'パスとファーストタッチのアップ。次の角へパスし、ボールを追って移動します。',
      coachingPoint: 'ボールが来る前に体を開く',
    },
    keepAway: {
      title: '4対2のボール回し',
      aim: '2タッチ以内で回し、間を通すパスを狙います。失ったペアが中に入ります。',
      coachingPoint: '守備の間が空いたら通す',
    },
    threeColorRondo: {
      title: '3色ロンド',
      aim: '攻守の切り替えを鍛えます。2色で回し、失った色が守備になります。',
      coachingPoint: '失ったらすぐにプレス',
    },
    twoBallSquare: {
      title: '2ボールのスクエアパス',
      aim: '首振りとリズムを身につけます。2個のボールを、追いつかないように同時に回します。',
      coachingPoint: '出したら次のボールを見る',
    },
    wallPass: {
      title: '壁パスからシュート',
      aim: 'ワンツーでコーンを抜き、ダイレクトでシュート。左右両方から行います。',
      coachingPoint: 'パスと同時にスピードアップ',
    },
    ladder: {
      title: 'ラダーからトラップ',
      aim: '素早いステップから正確なタッチへ。ゲートを通って受け、シュートします。',
      coachingPoint: 'ラダーを出たら顔を上げる',
    },
    counterAttack: {
      title: '3対2のカウンター',
      aim: '3レーンを全速力で攻め、ファーポストのフリーの選手を使います。',
      coachingPoint: '守備を引きつけてからパス',
    },
    fourGoalGame: {
      title: '4ゴールゲーム',
      aim: '3対3＋フリーマン。守備を片方のゴールに寄せ、もう一方で決めます。',
      coachingPoint: '詰まったら素早く逆サイドへ',
    },
    oneTwo: {
      title: 'ワンツー',
      aim: 'サイドで厳しいマークを外します。中へ当てて走り抜け、リターンを受けます。',
      coachingPoint: 'マークがボールを見た瞬間に走る',
    },
    paralela: {
      title: 'パラレラ',
      aim: '中へ行くと見せてアラの守備の背後へ走り、ラインと平行のパスを受けます。',
      coachingPoint: '走る先へライン沿いに浮かせる',
    },
    diagonal: {
      title: 'ジアゴナウ',
      aim: '縦を切られたら、マークの背後を斜めに走って逆サイドのスペースへ。',
      coachingPoint: 'マークの死角を横切る',
    },
    pivotLayOff: {
      title: 'ピヴォ当てからファー詰め',
      aim: 'ピヴォに当てて落としに走り込み、ファーポストへ強く蹴ります。',
      coachingPoint: 'ファーにはボールと同時に入る',
    },
    eight: {
      title: '3-1のエイト',
      aim: 'ピヴォへのコースが空くまで、3人が8の字に回ります。',
      coachingPoint: 'パス、中へ、逆サイドへ抜ける',
    },
    kickInBlock: {
      title: 'ブロックを使うキックイン',
      aim: 'シューターのマークをブロックし、中央からダイレクトで打たせます。',
      coachingPoint: 'ブロックを待ってから蹴る',
    },
    cornerVolley: {
      title: 'コーナーからのボレー',
      aim: '最後の守備をブロックし、頭上を越す浮き球をファーでボレーします。',
      coachingPoint: '引きつけて低く抑える',
    },
    goalClearance: {
      title: 'プレス回避のゴールクリアランス',
      aim: '前からのプレスを自陣に引き込み、頭上を越してピヴォへ投げます。',
      coachingPoint: '寄って背後のスペースを空ける',
    },
  },
};
