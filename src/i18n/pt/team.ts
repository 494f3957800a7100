import type {Translations} from 'src/i18n/types';

export const team: Translations['team'] = {
  title: 'Time',
  name: 'Nome do time',
  unnamed: 'Dê um nome ao time',
  members: 'Elenco',
  memberCount: {one: '%{count} atleta', other: '%{count} atletas'},
  empty: {
    title: 'Nenhum atleta ainda',
    message:
      'Cadastre o elenco uma vez e use os nomes e números em qualquer jogada.',
  },
  assignHint:
    'Para pôr um nome na quadra, abra uma jogada, escolha Montar e toque em um jogador.',
  addMember: 'Adicionar atleta',
  editMember: 'Editar atleta',
  editLabel: 'Editar %{number} %{name}',
  deleteLabel: 'Excluir %{number} %{name}',
  deleteTitle: 'Excluir %{number} %{name}?',
  deleteMessage:
    'O nome sai de todas as jogadas. As peças continuam na quadra.',
  number: 'Número',
  add: 'Adicionar',
  addHint: 'Adicione os atletas um após o outro.',
  added: '%{number} %{name} entrou. Quem é o próximo?',
  errors: {
    nameRequired: 'Digite um nome',
    numberInvalid: 'Digite um número de 0 a %{max}',
    multipleNumbers: 'Ponha um número e um nome em cada linha',
    numberDuplicate: '%{name} já usa a %{number}',
  },
  squad: {
    title: 'Colar uma lista',
    label: 'Número e nome, um atleta por linha',
    placeholder: '1 Marta\n7 Ken\n10 Bruno',
    submit: 'Incluir todos',
    lineError: 'Linha %{line}: %{message}',
    added: {
      one: '%{count} atleta adicionado',
      other: '%{count} atletas adicionados',
    },
  },
  formations: {
    title: 'Meus sistemas',
    saved: 'Sistemas salvos',
    playerCount: {one: '%{count} jogador', other: '%{count} jogadores'},
    empty: {
      title: 'Nenhum sistema salvo',
      message:
        'Abra uma jogada tática, arraste seus jogadores em Montar e toque no botão de salvar.',
    },
    usageHint: 'Os sistemas salvos aparecem em Nova jogada.',
    source: 'Posições iniciais',
    sourceHint: 'Seus jogadores e quem está com a bola',
    noPositions: 'Esta jogada não tem posições para salvar.',
    save: 'Salvar estas posições',
    saveTitle: 'Nome do sistema',
    duplicateName: 'Você já tem um sistema com esse nome',
    savedToast: 'Salvo. Escolha-o ao criar uma jogada.',
    deleteLabel: 'Excluir %{name}',
    deleteTitle: 'Excluir “%{name}”?',
    deleteMessage: 'As jogadas que partiram dele não mudam.',
  },
};
