import type {Translations} from 'src/i18n/types';
import {createPluralForms} from './createPluralForms';

export const flow: Translations['flow'] = {
  kinds: {tactics: '戦術', practice: '練習'},
  setPlays: {none: 'なし', kickin: 'キックイン', corner: 'コーナー'},
  defenceModes: {auto: '自動', manual: '手動', none: 'なし'},
  formations: {powerPlay: 'パワープレー', goalClearance: 'クリアランス'},
  actionCount: createPluralForms('%{count}アクション'),
  actionTypes: {
    pass: 'パス',
    throughPass: 'スルーパス',
    run: 'ラン',
    dribble: 'ドリブル',
    shot: 'シュート',
    winBall: 'ボール奪取',
    block: 'ブロック',
  },
  teams: {red: '赤', blue: '青', yellow: '黄'},
  pieceTypes: {
    attacker: '選手',
    defender: 'ディフェンス',
    goalkeeper: 'ゴレイロ',
    free: 'フリーマン',
    ball: 'ボール',
    marker: 'マーカー',
    cone: 'コーン',
    miniGoal: 'ミニゴール',
    ladder: 'ラダー',
  },
  initials: {goalkeeper: 'GK', free: 'F'},
  playback: {
    play: '再生',
    pause: '一時停止',
    speed: '再生速度 %{speed}',
    loop: 'リピート',
    scrubber: 'タイムライン',
  },
};
