import type {Translations} from 'src/i18n/types';

export const importing: Translations['importing'] = {
  title: '取り込み',
  import: '取り込む',
  defenceModes: {auto: '自動守備', manual: '手動守備', none: '守備なし'},
  capHint: '受信フローは%{max}件の枠外です',
  flowImported: 'フローに追加しました',
  noteImported: 'ノートに追加しました',
  writeFailed:
    '保存できなかったため、取り込まれていません。端末の空き容量を確認してください。',
  pickerFailed: 'ファイルを開けませんでした。もう一度お試しください。',
  cannotOpen: 'ファイルを開けません',
  chooseAnother: '別のファイルを選ぶ',
  causes: {
    unreadable: '読み込めませんでした。ダウンロードし直してください。',
    tooLarge: 'Paralelaのファイルとしては大きすぎます。',
    unknownFormat: 'Paralelaのフロー、ノート、バックアップではありません。',
    newerVersion: '新しいバージョンのParalelaが必要です。',
    limitExceeded: '内容がParalelaの上限を超えています。',
    invalidContent: '壊れているか、内容が欠けています。',
  },
};
