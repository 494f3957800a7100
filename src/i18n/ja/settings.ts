import type {Translations} from 'src/i18n/types';

export const settings: Translations['settings'] = {
  title: '設定',
  sections: {
    coaching: '指導',
    purchases: '購入',
    language: '言語',
    data: 'データ',
  },
  teamHint: '名前と背番号',
  formationsHint: '保存した初期配置',
  replayTutorial: 'チュートリアルを見る',
  replayTutorialHint: 'パス、ラン、シュート、再生',
  plans: {
    free: 'フロー無制限、または広告の非表示',
    adsRemoved: '広告は非表示です',
    unlimited: 'フロー無制限、広告なし',
  },
  deviceLanguage: '端末の設定に合わせる',
  privacy: {
    policy: 'プライバシーポリシー',
    title: 'データはこの端末の中に',
    message:
      'フロー、ノート、チームはこの端末に保存されます。Paralelaにはアカウントもサーバーも追跡もなく、あなたが送ると決めたものだけを共有します。',
    systemBackup:
      '端末をiCloudやGoogleにバックアップしている場合、ライブラリもそこに含まれることがあります。購入は端末のアプリストアを通じて行われます。',
  },
  version: 'バージョン %{version}',
};
