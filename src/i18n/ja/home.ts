import type {Translations} from 'src/i18n/types';
import {createPluralForms} from './createPluralForms';

export const home: Translations['home'] = {
  team: 'チーム',
  settings: '設定',
  flowCounter: '%{used}/%{max} フロー',
  flowCounterHint: 'ストアを開きます',
  library: 'ライブラリ',
  tabs: {flow: 'フロー', note: 'ノート'},
  newFlow: '新しいフロー',
  newNote: '新しいノート',
  browseSamples: 'サンプル練習を見る',
  defaultNoteTitle: '練習メニュー',
  search: {flow: 'フローを検索', note: 'ノートを検索', clear: '検索をクリア'},
  empty: {
    flow: {
      title: 'フローがありません',
      message: '指でプレーを描くだけ。\n守備は自動で動きます。',
    },
    note: {
      title: 'ノートがありません',
      message:
        'フローを練習メニューやミーティング用に並べて、順番に再生できます。',
    },
  },
  emptyFolder: {
    title: 'このフォルダは空です',
    flow: '＋でフローを作るか、カードのメニューから移動してください。',
    note: '＋でノートを作るか、カードのメニューから移動してください。',
  },
  noResults: {
    title: '見つかりません',
    message: '別の言葉を試すか、絞り込みを減らしてください。',
  },
  showAll: {flow: 'すべて表示', note: 'すべて表示'},
  card: {
    menu: '%{title}のメニュー',
    pinned: 'ピン留め中',
    received: '受信',
    flowCount: createPluralForms('フロー%{count}件'),
    minutesUnit: '分',
    unreadable: 'データが壊れていて開けません',
    delete: '%{title}を削除',
  },
  menu: {
    pin: '上部にピン留め',
    unpin: 'ピン留めを外す',
    move: 'フォルダに移動',
    tags: 'タグ',
    duplicate: '複製',
  },
  copyTitle: '%{title}（コピー）',
  duplicated: '複製しました',
  deleteItem: {
    title: '「%{title}」を削除しますか？',
    flow: 'この操作は元に戻せません。',
    note: '中のフローはライブラリに残ります。この操作は元に戻せません。',
    usedFlow: createPluralForms(
      'この操作は元に戻せません。次の%{count}件のノートからも外れます：',
    ),
  },
  folders: {
    title: 'フォルダ',
    all: 'すべてのフォルダ',
    none: 'フォルダなし',
    picker: 'フォルダ：%{name}',
    create: '新しいフォルダ',
    renameTitle: 'フォルダ名を変更',
    rename: '%{name}の名前を変更',
    delete: '%{name}を削除',
    deleteTitle: 'フォルダ「%{name}」を削除しますか？',
    deleteMessage: '中身はライブラリに残ります。',
    duplicateName: '同じ名前のフォルダがあります',
    moved: '%{name}に移動しました',
    removed: 'フォルダから外しました',
  },
  tags: {
    newTag: '新しいタグ',
    placeholder: '攻撃、アップ',
    add: 'タグを追加',
    remove: '%{tag}を外す',
    suggestions: 'ほかのタグ',
    tooMany: 'タグは%{max}個までです',
  },
};
