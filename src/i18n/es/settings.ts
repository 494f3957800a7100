import type {Translations} from 'src/i18n/types';

export const settings: Translations['settings'] = {
  title: 'Ajustes',
  sections: {
    coaching: 'Entrenamiento',
    purchases: 'Compras',
    language: 'Idioma',
    data: 'Tus datos',
  },
  teamHint: 'Nombres y dorsales',
  formationsHint: 'Posiciones iniciales que guardaste',
  replayTutorial: 'Repetir el tutorial',
  replayTutorialHint: 'Pasa, corre, tira y reproduce',
  plans: {
    free: 'Jugadas ilimitadas, o solo sin anuncios',
    adsRemoved: 'Sin anuncios',
    unlimited: 'Jugadas ilimitadas, sin anuncios',
  },
  deviceLanguage: 'El del dispositivo',
  privacy: {
    policy: 'Política de privacidad',
    title: 'Se queda en tu dispositivo',
    message:
      'Tus jugadas, tus notas y tu equipo se guardan en este dispositivo. Paralela no tiene cuentas, servidor ni seguimiento, y solo comparte lo que tú envías.',
    systemBackup:
      'Si el dispositivo hace copias en iCloud o Google, pueden incluir tu biblioteca. Las compras se hacen en la tienda de aplicaciones del dispositivo.',
  },
  version: 'Versión %{version}',
};
