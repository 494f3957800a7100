import type {Translations} from 'src/i18n/types';

export const samples: Translations['samples'] = {
  title: 'Exemplos',
  tabs: {practice: 'Exercícios', tactics: 'Repertório'},
  position: {
    practice: 'Exercício %{number} de %{total}',
    tactics: 'Jogada %{number} de %{total}',
  },
  next: {practice: 'Próximo exercício', tactics: 'Próxima jogada'},
  use: {practice: 'Usar este exercício', tactics: 'Usar esta jogada'},
  playerCount: {one: '%{count} jogador', other: '%{count} jogadores'},
  ballCount: {one: '%{count} bola', other: '%{count} bolas'},
  approaches: {
    full: 'Pressão total',
    front: 'Pressão alta',
    half: 'Linha média',
    own: 'Linha baixa',
  },
  coachingPoint: 'Orientação: %{text}',
  items: {
    square: {
      title: 'Quadrado de passes',
      aim: 'Aqueça o passe e o domínio. Passe para o próximo canto e siga a bola.',
      coachingPoint: 'Abra o corpo antes de a bola chegar',
    },
    keepAway: {
      title: 'Bobinho 4 contra 2',
      aim: 'Mantenha a posse em dois toques e procure o passe pelo meio. A dupla que perde entra.',
      coachingPoint: 'Abriram? Passe entre os dois',
    },
    threeColorRondo: {
      title: 'Bobinho de três cores',
      aim: 'Reaja à perda. Duas cores mantêm a posse, e a que perde a bola marca.',
      coachingPoint: 'Sua cor perdeu? Pressione já',
    },
    twoBallSquare: {
      title: 'Quadrado com duas bolas',
      aim: 'Treine a visão e o ritmo. Duas bolas giram juntas sem que uma alcance a outra.',
      coachingPoint: 'Passe e procure a outra bola',
    },
    wallPass: {
      title: 'Tabela e finalização',
      aim: 'Passe pelo cone com uma tabela e chute de primeira, dos dois lados.',
      coachingPoint: 'Mude o ritmo assim que passar',
    },
    ladder: {
      title: 'Escada e domínio',
      aim: 'Pés rápidos e um domínio limpo. Leve a bola entre os cones e finalize.',
      coachingPoint: 'Cabeça erguida ao sair da escada',
    },
    counterAttack: {
      title: 'Contra-ataque 3 contra 2',
      aim: 'Ataque pelos três corredores em velocidade e ache quem sobra na segunda trave.',
      coachingPoint: 'Atraia um defensor antes de passar',
    },
    fourGoalGame: {
      title: 'Jogo de quatro gols',
      aim: '3 contra 3 com coringa. Atraia a defesa para um gol e marque no outro.',
      coachingPoint: 'Lado fechado? Vire o jogo rápido',
    },
    oneTwo: {
      title: 'Tabela',
      aim: 'Vença a marcação colada na ala. Toque por dentro, arranque e receba de volta.',
      coachingPoint: 'Saia quando o marcador olhar a bola',
    },
    paralela: {
      title: 'Paralela',
      aim: 'Finte para dentro e corra nas costas do ala para receber junto à lateral.',
      coachingPoint: 'Cave na linha, à frente de quem corre',
    },
    diagonal: {
      title: 'Diagonal',
      aim: 'Com a paralela fechada, corte nas costas do marcador para o lado oposto.',
      coachingPoint: 'Corte pelo ponto cego do marcador',
    },
    pivotLayOff: {
      title: 'Ajeitada do pivô e segunda trave',
      aim: 'Ache o pivô, chegue na ajeitada e bata forte na segunda trave.',
      coachingPoint: 'Segunda trave: chegue com a bola',
    },
    eight: {
      title: 'O “oito” no 3-1',
      aim: 'Três jogadores giram em oito até abrir a linha de passe para o pivô.',
      coachingPoint: 'Passe, entre e saia na ala oposta',
    },
    kickInBlock: {
      title: 'Tiro lateral com bloqueio',
      aim: 'Bloqueie o marcador do finalizador para liberar um chute de primeira pelo meio.',
      coachingPoint: 'Espere o bloqueio para cobrar',
    },
    cornerVolley: {
      title: 'Voleio no escanteio',
      aim: 'Bloqueie o último defensor e cave sobre os outros para o voleio no lado oposto.',
      coachingPoint: 'Deixe cair e bata para baixo',
    },
    goalClearance: {
      title: 'Arremesso de meta sob pressão',
      aim: 'Atraia a pressão para o seu gol e lance por cima para o pivô.',
      coachingPoint: 'Aproxime para abrir as costas',
    },
  },
};
