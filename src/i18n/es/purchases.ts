import type {Translations} from 'src/i18n/types';

export const purchases: Translations['purchases'] = {
  store: {
    title: 'Tienda',
    free: {
      title: 'Sitio para cada jugada',
      message:
        'Las notas siempre son gratis y las jugadas que recibes no cuentan para el límite.',
    },
    unlimited: {
      title: 'Todo desbloqueado',
      message: 'Gracias por apoyar a Paralela.',
    },
    usage: '%{used} de %{max} jugadas gratis usadas',
    footnote:
      'Sin suscripción. Las compras van con tu cuenta de la tienda y puedes restaurarlas en otro dispositivo.',
  },
  reasons: {
    flowLimit: {
      title: 'Tu libreta está llena',
      message:
        'Has usado las %{max} jugadas gratis. Desbloquea más o elimina una para hacer sitio.',
    },
    ads: {
      title: 'Entrena sin anuncios',
      message:
        'Cualquiera de las dos compras quita los anuncios para siempre. No hay suscripción.',
    },
  },
  products: {
    unlimited_flows: {
      title: 'Jugadas ilimitadas',
      purchased: 'Ya tienes jugadas ilimitadas. ¡Gracias!',
    },
    remove_ads: {
      title: 'Quitar anuncios',
      purchased: 'Anuncios quitados. ¡Gracias!',
    },
  },
  benefits: {flows: 'Todas las jugadas que quieras', noAds: 'Sin anuncios'},
  payOnce: 'Pago único',
  unlock: 'Desbloquear',
  unlockFor: 'Desbloquear por %{price}',
  buy: 'Comprar',
  removeAdsFor: 'Quitar anuncios por %{price}',
  limitStays: 'Sigue el límite de %{max} jugadas',
  included: 'Incluido en Jugadas ilimitadas',
  owned: 'Comprado',
  pending: {
    title: 'Pendiente de aprobación',
    message: 'Se desbloqueará cuando se complete el pago.',
  },
  cancelled: 'Compra cancelada. No se te ha cobrado.',
  restore: 'Restaurar compras',
  restored: 'Tus compras se han restaurado',
  nothingToRestore: 'Esta cuenta no tiene compras que restaurar',
  failures: {
    network: 'No se puede conectar con la tienda. Revisa tu conexión.',
    unavailable:
      'Las compras no están disponibles. Comprueba que has iniciado sesión en la tienda.',
    flagWrite:
      'Tu compra está activa, pero no se pudo guardar en este dispositivo.',
  },
  countFailed: 'No se pudieron contar tus jugadas. Inténtalo de nuevo.',
  banner: {
    label: 'Anuncio',
    title: 'Sitio para cada jugada',
    message: 'Sin límite. Pago único.',
  },
};
