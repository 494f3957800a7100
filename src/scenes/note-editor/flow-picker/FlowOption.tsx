import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {Text} from 'src/components/Text';
import type {Flow} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import {styles} from './styles';

interface Props {
  readonly flow: Flow;
  /** The flow's index in the selection, or -1. */
  readonly selectionIndex: number;
  readonly isInNote: boolean;
  readonly isAtLimit: boolean;
  readonly onToggle: () => void;
}

export function FlowOption({
  flow,
  selectionIndex,
  isInNote,
  isAtLimit,
  onToggle,
}: Props): ReactElement {
  const t = useTranslation();
  const isSelected = selectionIndex >= 0;
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      isSelected={isSelected}
      disabled={isAtLimit && !isSelected}
      onPress={onToggle}
      style={styles.option}>
      <CourtThumbnail flow={flow} size={60} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {flow.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatFlowSummary(t, flow)}
        </Text>
        {isInNote && (
          <Text variant="micro" color="gold">
            {t('notes.picker.alreadyAdded')}
          </Text>
        )}
      </View>
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        {isSelected && <Text variant="label">{selectionIndex + 1}</Text>}
      </View>
    </Card>
  );
}
