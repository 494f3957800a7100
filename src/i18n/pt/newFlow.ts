import type {Translations} from 'src/i18n/types';

export const newFlow: Translations['newFlow'] = {
  title: 'Nova jogada',
  kindHints: {tactics: 'A defesa vai sozinha', practice: 'Até 20 jogadores'},
  formation: 'Sistema',
  setPlay: 'Bola parada',
  side: 'Lado',
  sides: {left: 'Esquerda', right: 'Direita'},
  defence: 'Defesa',
  area: 'Área para um exercício em branco',
  samples: {
    tactics: {
      title: 'Começar pelo repertório',
      subtitle: 'Jogadas clássicas, prontas para adaptar',
    },
    practice: {
      title: 'Começar por um exemplo',
      subtitle: 'Bobinho, passe e finalização',
    },
  },
  open: 'Abrir a prancheta',
  formationsFailed: 'Não foi possível carregar seus sistemas.',
  defaultTitles: {
    formation: 'Jogada no %{formation}',
    practice: 'Novo exercício',
  },
};
