import type {Translations} from 'src/i18n/types';

export const purchases: Translations['purchases'] = {
  store: {
    title: 'Loja',
    free: {
      title: 'Espaço para toda jogada',
      message:
        'As notas são sempre grátis, e as jogadas que você recebe não contam no limite.',
    },
    unlimited: {
      title: 'Tudo liberado',
      message: 'Obrigado por apoiar o Paralela.',
    },
    usage: '%{used} de %{max} jogadas grátis usadas',
    footnote:
      'Sem assinatura. As compras ficam na sua conta da loja e podem ser restauradas em outro aparelho.',
  },
  reasons: {
    flowLimit: {
      title: 'Seu caderno está cheio',
      message:
        'Você usou as %{max} jogadas grátis. Libere mais ou exclua uma para abrir espaço.',
    },
    ads: {
      title: 'Treine sem anúncios',
      message:
        'Qualquer uma das compras remove os anúncios para sempre. Não há assinatura.',
    },
  },
  products: {
    unlimited_flows: {
      title: 'Jogadas ilimitadas',
      purchased: 'Jogadas ilimitadas liberadas. Obrigado!',
    },
    remove_ads: {
      title: 'Remover anúncios',
      purchased: 'Anúncios removidos. Obrigado!',
    },
  },
  benefits: {flows: 'Quantas jogadas quiser', noAds: 'Sem anúncios'},
  payOnce: 'Compra única',
  unlock: 'Liberar',
  unlockFor: 'Liberar por %{price}',
  buy: 'Comprar',
  removeAdsFor: 'Remover anúncios por %{price}',
  limitStays: 'O limite de %{max} jogadas continua',
  included: 'Incluído em Jogadas ilimitadas',
  owned: 'Comprado',
  pending: {
    title: 'Aguardando aprovação',
    message: 'Será liberado assim que o pagamento for concluído.',
  },
  cancelled: 'Compra cancelada. Nada foi cobrado.',
  restore: 'Restaurar compras',
  restored: 'Suas compras foram restauradas',
  nothingToRestore: 'Esta conta não tem compras para restaurar',
  failures: {
    network: 'Sem acesso à loja. Confira sua conexão.',
    unavailable:
      'As compras não estão disponíveis. Confira se você entrou na sua conta da loja.',
    flagWrite:
      'Sua compra está liberada, mas não pôde ser salva neste aparelho.',
  },
  countFailed: 'Não foi possível contar suas jogadas. Tente de novo.',
  banner: {
    label: 'Anúncio',
    title: 'Jogadas à vontade',
    message: 'Pague só uma vez.',
  },
};
