import type {Translations} from 'src/i18n/types';

export const purchases: Translations['purchases'] = {
  store: {
    title: 'ストア',
    free: {
      title: 'すべてのプレーを保存',
      message: 'ノートはずっと無料です。受信したフローは上限に含まれません。',
    },
    unlimited: {
      title: 'すべて利用できます',
      message: 'Paralelaを応援していただきありがとうございます。',
    },
    usage: '無料フロー%{max}件中%{used}件を使用',
    footnote:
      'サブスクリプションではありません。購入はストアのアカウントに紐づくため、新しい端末でも復元できます。',
  },
  reasons: {
    flowLimit: {
      title: 'フローがいっぱいです',
      message:
        '無料の%{max}件をすべて使っています。上限を解除するか、フローを削除して枠を空けてください。',
    },
    ads: {
      title: '広告なしで使う',
      message:
        'どちらを購入しても、広告は表示されなくなります。サブスクリプションではありません。',
    },
  },
  products: {
    unlimited_flows: {
      title: 'フロー無制限',
      purchased: 'フローが無制限になりました。ありがとうございます！',
    },
    remove_ads: {
      title: '広告を非表示',
      purchased: '広告を非表示にしました。ありがとうございます！',
    },
  },
  benefits: {flows: 'フローを好きなだけ作成', noAds: '広告なし'},
  payOnce: '買い切り',
  unlock: '解除する',
  unlockFor: '%{price}で解除',
  buy: '購入',
  removeAdsFor: '%{price}で広告を非表示',
  limitStays: '%{max}件の上限は残ります',
  included: 'フロー無制限に含まれます',
  owned: '購入済み',
  pending: {
    title: '承認待ち',
    message: '支払いが完了すると自動で反映されます。',
  },
  cancelled: '購入をキャンセルしました。請求はありません。',
  restore: '購入を復元',
  restored: '購入を復元しました',
  nothingToRestore: 'このアカウントには復元できる購入がありません',
  failures: {
    network: 'ストアに接続できません。通信状況を確認してください。',
    unavailable:
      '購入できません。ストアにサインインしているか確認してください。',
    flagWrite: '購入は反映されましたが、この端末に保存できませんでした。',
  },
  countFailed: 'フローの数を確認できませんでした。もう一度お試しください。',
  banner: {
    label: '広告',
    title: 'すべてのプレーを保存',
    message: '買い切りで無制限に。',
  },
};
