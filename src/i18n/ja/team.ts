import type {Translations} from 'src/i18n/types';
import {createPluralForms} from './createPluralForms';

export const team: Translations['team'] = {
  title: 'チーム',
  name: 'チーム名',
  unnamed: 'チーム名を入力',
  members: 'メンバー',
  memberCount: createPluralForms('%{count}人'),
  empty: {
    title: 'メンバーがいません',
    message: '一度登録すれば、どのプレーにも名前と背番号を表示できます。',
  },
  assignHint:
    'コートに名前を表示するには、フローを開いて「配置」で選手をタップします。',
  addMember: 'メンバーを追加',
  editMember: 'メンバーを編集',
  editLabel: '%{number} %{name}を編集',
  deleteLabel: '%{number} %{name}を削除',
  deleteTitle: '%{number} %{name}を削除しますか？',
  deleteMessage:
    'すべてのフローから名前が消えます。選手の駒はコートに残ります。',
  number: '背番号',
  add: '追加',
  addHint: '続けて何人でも追加できます。',
  added: '%{number} %{name}を追加しました。次は？',
  errors: {
    nameRequired: '名前を入力してください',
    numberInvalid: '0〜%{max}の番号を入力してください',
    multipleNumbers: '1行に番号と名前を1つずつ入力してください',
    numberDuplicate: '%{number}番は%{name}が使っています',
  },
  squad: {
    title: 'メンバー表を貼り付け',
    label: '1行に1人、背番号と名前',
    placeholder: '1 ハル\n7 ケン\n10 ソラ',
    submit: 'すべて追加',
    lineError: '%{line}行目：%{message}',
    added: createPluralForms('%{count}人を追加しました'),
  },
  formations: {
    title: 'フォーメーション',
    saved: '保存したフォーメーション',
    playerCount: createPluralForms('%{count}人'),
    empty: {
      title: 'まだ保存されていません',
      message:
        '戦術フローを開き、「配置」で選手を動かしてから保存ボタンをタップします。',
    },
    usageHint: '保存したものは「新しいフロー」に表示されます。',
    source: '初期配置',
    sourceHint: '味方の位置とボール保持者',
    noPositions: 'このフローには保存できる配置がありません。',
    save: 'この配置を保存',
    saveTitle: 'フォーメーションの名前',
    duplicateName: '同じ名前のフォーメーションがあります',
    savedToast: '保存しました。新しいフローで選べます。',
    deleteLabel: '%{name}を削除',
    deleteTitle: '「%{name}」を削除しますか？',
    deleteMessage: 'これを使ったフローはそのまま残ります。',
  },
};
