import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import type {Size} from 'src/domain/court/layout';
import type {ActionType} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {VerdictIcon} from 'src/scenes/board/check-play/VerdictGlyph';
import {styles} from './styles';
import type {ActionRow} from './useActionListViewModel';

const ACTION_ICONS: Record<ActionType, IconName> = {
  pass: 'arrow-right',
  throughPass: 'ray-start-arrow',
  run: 'run-fast',
  dribble: 'sine-wave',
  shot: 'soccer',
  winBall: 'swap-horizontal',
};

interface Props extends ActionRow {
  readonly isSelected: boolean;
  readonly onSelect: (actionIndex: number) => void;
  readonly onEdit: () => void;
  readonly onMeasure: (id: string, size: Size) => void;
}

export const ActionCard = memo(function ActionCardView({
  id,
  actionIndex,
  type,
  typeLabel,
  playersLabel,
  verdict,
  status,
  isSelected,
  onSelect,
  onEdit,
  onMeasure,
}: Props): ReactElement {
  const t = useTranslation();
  const isInvalid = status === 'invalid';
  const label = t('board.list.label', {
    number: actionIndex + 1,
    type: typeLabel,
    players: playersLabel,
  });
  const iconColor = isSelected ? 'gold' : 'textSecondary';
  return (
    <Card
      aria-label={[
        label,
        isInvalid && t('board.list.invalid'),
        verdict && t(`defence.check.verdicts.${verdict}`),
      ]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      isSelected={isSelected}
      onLayout={event => onMeasure(id, event.nativeEvent.layout)}
      onPress={() => onSelect(actionIndex)}
      onLongPress={() => {
        onSelect(actionIndex);
        onEdit();
      }}
      style={[
        styles.card,
        isInvalid && styles.invalidCard,
        status === 'unreachable' && styles.unreachableCard,
      ]}>
      <Text variant="subheading" color="textSecondary">
        {actionIndex + 1}
      </Text>
      <Icon
        name={isInvalid ? 'alert-outline' : ACTION_ICONS[type]}
        size={18}
        color={isInvalid ? 'warning' : iconColor}
      />
      <View style={styles.labels}>
        <Text
          variant="labelSmall"
          color={status === 'unreachable' ? 'textSecondary' : 'text'}>
          {typeLabel}
        </Text>
        <Text variant="micro" color="textSecondary">
          {playersLabel}
        </Text>
      </View>
      {verdict && <VerdictIcon verdict={verdict} />}
    </Card>
  );
});
