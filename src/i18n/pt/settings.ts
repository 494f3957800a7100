import type {Translations} from 'src/i18n/types';

export const settings: Translations['settings'] = {
  title: 'Ajustes',
  sections: {
    coaching: 'Treinamento',
    purchases: 'Compras',
    language: 'Idioma',
    data: 'Seus dados',
  },
  teamHint: 'Nomes e números das camisas',
  formationsHint: 'Posições iniciais que você salvou',
  replayTutorial: 'Rever o tutorial',
  replayTutorialHint: 'Passe, corra, chute e reproduza',
  plans: {
    free: 'Jogadas ilimitadas, ou só sem anúncios',
    adsRemoved: 'Sem anúncios',
    unlimited: 'Jogadas ilimitadas, sem anúncios',
  },
  deviceLanguage: 'O mesmo do aparelho',
  privacy: {
    policy: 'Política de privacidade',
    title: 'Fica neste aparelho',
    message:
      'Suas jogadas, suas notas e seu time ficam neste aparelho. O Paralela não tem conta, servidor nem rastreamento, e só compartilha o que você enviar.',
    systemBackup:
      'Se o aparelho faz backup no iCloud ou no Google, ele pode incluir sua biblioteca. As compras passam pela loja de apps do aparelho.',
  },
  version: 'Versão %{version}',
};
