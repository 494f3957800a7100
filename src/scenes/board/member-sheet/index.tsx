import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {ListRow} from 'src/components/ListRow';
import {LoadingState} from 'src/components/LoadingState';
import {Notice} from 'src/components/Notice';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import type {Piece} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {formatPieceLabel} from 'src/i18n/flowLabels';
import {styles} from './styles';
import {useMemberSheetViewModel} from './useMemberSheetViewModel';

interface Props {
  /** The sheet is open while it has a piece. */
  readonly piece: Piece | undefined;
  readonly onClose: () => void;
}

function MemberChoices({
  piece,
  onClose,
}: Props & {readonly piece: Piece}): ReactElement {
  const t = useTranslation();
  const {members, isLoading, hasError, retryLoad, chooseMember, openTeam} =
    useMemberSheetViewModel(piece.id, onClose);
  if (isLoading) {
    return <LoadingState />;
  }
  if (hasError) {
    return (
      <Notice
        message={t('common.loadFailed.title')}
        actionLabel={t('common.retry')}
        onAction={retryLoad}
      />
    );
  }
  return (
    <>
      {members.length === 0 && (
        <Text color="textSecondary">{t('board.members.empty')}</Text>
      )}
      <View role="radiogroup">
        {members.map(member => (
          <ListRow
            key={member.id}
            title={member.name}
            isChecked={member.id === piece.memberId}
            onPress={() => chooseMember(member)}
            leading={
              <Text
                variant="heading"
                color="gold"
                isCentered
                style={styles.number}>
                {member.number}
              </Text>
            }
          />
        ))}
        {piece.name !== null && (
          <ListRow
            icon="account-off-outline"
            title={t('board.members.nobody')}
            isChecked={false}
            onPress={() => chooseMember(null)}
          />
        )}
      </View>
      <Button
        variant={members.length === 0 ? 'primary' : 'secondary'}
        icon="account-group"
        label={t('board.members.editTeam')}
        onPress={openTeam}
      />
    </>
  );
}

export function MemberSheet({piece, onClose}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Sheet
      isOpen={piece !== undefined}
      onClose={onClose}
      title={
        piece &&
        t('board.members.title', {
          piece: formatPieceLabel(t, {...piece, name: null}),
        })
      }>
      {piece && <MemberChoices piece={piece} onClose={onClose} />}
    </Sheet>
  );
}
