import type {Translations} from 'src/i18n/types';
import {createPluralForms} from './createPluralForms';

export const backup: Translations['backup'] = {
  backUp: {
    title: 'バックアップを作成',
    subtitle: 'すべてを1つのファイルにして端末の外に保管',
    pending: 'バックアップを作成中…',
  },
  restore: {
    title: 'バックアップから復元',
    subtitle: '足りないものを追加し、新しい内容は残します',
  },
  openFile: {
    title: 'ファイルを開く',
    subtitle: '受け取った .ffl または .ffn ファイル',
  },
  emptyLibrary:
    'バックアップするものがありません。先にフローを作成してください。',
  failed: 'バックアップできませんでした。空き容量を確認してください。',
  tooLarge:
    'バックアップの上限（%{megabytes} MB）を超えています。一部のフローを共有して削除してから、もう一度お試しください。',
  unreadable: {
    title: createPluralForms('%{count}件をバックアップできません'),
    message: createPluralForms(
      'データが壊れています。端末には残りますが、バックアップには含まれません。',
    ),
    confirm: '残りを保存',
  },
  moreItems: createPluralForms('ほか%{count}件'),
  preview: {
    title: '復元',
    heading: 'バックアップ',
    counts: {
      flows: createPluralForms('フロー %{count}件'),
      notes: createPluralForms('ノート %{count}件'),
      folders: createPluralForms('フォルダ %{count}件'),
      formations: createPluralForms('フォーメーション %{count}件'),
      members: createPluralForms('メンバー %{count}人'),
    },
    team: 'チーム',
    added: createPluralForms('%{count}件を追加'),
    updated: createPluralForms('%{count}件を更新'),
    teamChanged: '復元します',
    noChange: '変更なし',
    mergeHint: '何も削除されず、この端末の新しい内容は残ります。',
    upToDate:
      'このバックアップの内容、またはその新しい版は、すべてこの端末にあります。',
    overCap: createPluralForms(
      '%{count}件が無料枠（%{max}件）を超えます。「受信」として復元され、編集もできます。',
    ),
    blocked: createPluralForms(
      'この端末の%{count}件は壊れているため置き換えられません。バックアップの内容を使うには、ライブラリから削除してもう一度復元してください。',
    ),
    restore: '復元',
    restored: 'バックアップを復元しました',
    writeFailed:
      '保存できなかったため、何も変更されていません。端末の空き容量を確認してください。',
  },
};
