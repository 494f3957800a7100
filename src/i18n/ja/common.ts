import type {Translations} from 'src/i18n/types';

export const common: Translations['common'] = {
  appName: 'Paralela',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  loading: '読み込み中',
  more: 'その他',
  rename: '名前を変更',
  retry: '再試行',
  save: '保存',
  share: '共有',
  title: 'タイトル',
  name: '名前',
  required: '入力してください',
  tooLong: '%{max}文字以内で入力してください',
  saveFailed: '保存できませんでした。もう一度お試しください。',
  deleteFailed: '削除できませんでした。もう一度お試しください。',
  discard: {
    title: '入力を破棄しますか？',
    message: 'まだ保存されていません。',
    confirm: '破棄',
  },
  unsavedChanges: '保存できませんでした。アプリを閉じるまで内容は残ります。',
  loadFailed: {
    title: '読み込めませんでした',
    message: 'データは削除されていません。もう一度お試しください。',
  },
  crash: {
    title: '問題が発生しました',
    message: '保存済みのデータは無事です。この画面を開き直してください。',
  },
  startupFailed: {
    title: 'ライブラリを開けません',
    message:
      'データは削除されていません。端末の空き容量と、Paralelaが最新版であることを確認して、もう一度お試しください。',
  },
  time: {
    justNow: 'たった今',
    minutesAgo: '%{minutes}分前',
    hoursAgo: '%{hours}時間前',
    yesterday: '昨日',
  },
  datePatterns: {dayMonth: 'M月d日', full: 'yyyy年M月d日'},
  seconds: '%{value}秒',
  metres: '%{value} m',
};
