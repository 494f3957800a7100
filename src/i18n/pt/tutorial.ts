import type {Translations} from 'src/i18n/types';

export const tutorial: Translations['tutorial'] = {
  title: 'Primeira jogada',
  flowTitle: 'Minha primeira jogada',
  skip: 'Pular',
  finish: 'Concluir',
  progress: 'Passo %{number} de %{total}',
  steps: {
    pass: {
      title: 'Toque para passar',
      message: 'O 4 está com a bola. Toque no 7 e veja a defesa balançar.',
      correction: 'Primeiro toque em um jogador vermelho para passar',
    },
    run: {
      title: 'Trace um deslocamento',
      message: 'Ponha o dedo no 4 e desenhe a corrida dele.',
      correction: 'Agora arraste a partir de um jogador vermelho sem bola',
    },
    shot: {
      title: 'Toque no gol para chutar',
      message: 'A bola vai no ponto do gol que você tocar.',
      correction: 'Agora toque no gol',
    },
    play: {
      title: 'Veja a jogada',
      message: 'Aperte o play. O Paralela acerta o tempo e move a defesa.',
      correction: 'Agora aperte o botão vermelho de play',
    },
    done: {title: 'Uma jogada em três gestos'},
  },
};
