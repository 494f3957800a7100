import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import type {Note} from 'src/domain/library/types';
import {getTotalMinutes} from 'src/domain/note/timing';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {MinutesBar} from './MinutesBar';
import {styles} from './styles';

interface Props {
  readonly note: Note;
  readonly onEdit: () => void;
}

export function SummaryCard({note, onEdit}: Props): ReactElement {
  const t = useTranslation();
  const {isLandscape, isTablet} = useWindowLayout();
  const totalMinutes = getTotalMinutes(note);
  const flowCount = note.entries.filter(entry => entry.flowId !== null).length;
  return (
    <Card style={styles.card}>
      <Touchable
        testID="note-details"
        accessibilityHint={t('notes.details.edit')}
        onPress={onEdit}
        style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="title" style={styles.fill}>
            {note.title}
          </Text>
          <Icon name="pencil-outline" size={20} color="textSecondary" />
        </View>
        <Text
          color="textSecondary"
          numberOfLines={isTablet && isLandscape ? 16 : 4}>
          {note.description || t('notes.details.addDescription')}
        </Text>
      </Touchable>
      <View style={styles.figures}>
        <View
          accessible
          aria-label={t('notes.total', {minutes: totalMinutes})}
          style={styles.total}>
          <Text variant="display" color="gold">
            {totalMinutes}
          </Text>
          <Text color="textSecondary">{t('notes.units.totalMinutes')}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {t('notes.flowCount', {count: flowCount})}
        </Text>
      </View>
      <MinutesBar entries={note.entries} />
    </Card>
  );
}
