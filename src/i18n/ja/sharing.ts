import type {Translations} from 'src/i18n/types';
import {createPluralForms} from './createPluralForms';

export const sharing: Translations['sharing'] = {
  formats: {
    video: {
      title: '動画',
      subtitle: 'チャットアプリで再生できるMP4',
      progress: '動画を作成中… %{percent}%',
      ready: '動画ができました',
    },
    image: {
      title: '画像',
      subtitle: 'この場面のPNG',
      progress: '画像を作成中…',
      ready: '画像ができました',
    },
    stepSheet: {
      title: 'コマ割りシート',
      subtitle: 'プレー全体を1枚の画像に',
      progress: 'シートを作成中…',
      ready: 'コマ割りシート完成',
    },
    planSheet: {
      title: 'メニュー表',
      subtitle: '誰でも開けるA4サイズの画像',
      progress: 'メニュー表を作成中… %{percent}%',
      ready: 'メニュー表ができました',
    },
    flowFile: {
      title: 'フローファイル',
      subtitle: 'チームメイトが開いて編集できます',
      progress: 'ファイルを作成中…',
    },
    noteFile: {
      title: 'ノートファイル',
      subtitle: 'ノートと中のフローを送れます',
      progress: 'ファイルを作成中…',
    },
  },
  overviewImage: '配置と最初の動きのPNG',
  needsAction: '先にアクションを追加してください',
  needsEntry: '先に項目を追加してください',
  invalidAction:
    'アクション%{number}は修正が必要です。動画と画像はその前で止まります。',
  numbersOnly: {title: '背番号のみ', subtitle: '駒に選手の名前を表示しません'},
  errors: {
    failed:
      '完了できませんでした。Paralelaを開いたままにして、端末の空き容量を確認してください。',
    flowTooLarge:
      'フローが大きすぎて1つのファイルにできません。書き込みや守備の記録を減らしてください。',
    noteTooLarge:
      'ノートが大きすぎて1つのファイルにできません。2つに分けてください。',
    shareFailed: '共有を開けませんでした。もう一度お試しください。',
    saveFailed: '写真に保存できませんでした。もう一度お試しください。',
  },
  saveToPhotos: '写真に保存',
  savedToPhotos: '写真に保存しました',
  photosDenied: '写真への追加が許可されていません。端末の設定で許可できます。',
  preview: 'プレビュー',
  otherFormats: 'ほかの形式',
  pageCount: createPluralForms('%{count}ページ'),
  captions: {
    shirtNumber: '%{number}番',
    pass: '%{actor}から%{target}へパス',
    throughPass: '%{actor}から%{target}へスルーパス',
    run: '%{actor}がラン',
    block: '%{actor}がブロック',
    dribble: '%{actor}がドリブル',
    shot: '%{actor}がシュート',
    winBall: '%{actor}が%{target}から奪う',
    start: '最初の配置',
    end: '最後の配置',
    stepNumber: 'ステップ %{number}/%{total}',
    pageNumber: '%{number}/%{total}ページ',
    continued: '続き',
  },
  stepSheetFileSuffix: 'コマ割り',
};
