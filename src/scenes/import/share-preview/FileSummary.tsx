import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import {getTotalMinutes} from 'src/domain/note/timing';
import {useTranslation} from 'src/i18n';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import type {Translate} from 'src/i18n/types';
import {StatusLine} from 'src/scenes/import/StatusLine';
import {styles} from './styles';

interface Props {
  readonly item: Flow | Note;
  readonly hasCapHint: boolean;
}

function listDetails(t: Translate, item: Flow | Note): string[] {
  if ('entries' in item) {
    return [
      t('notes.title'),
      t('notes.entryCount', {count: item.entries.length}),
      t('notes.minutes', {minutes: getTotalMinutes(item)}),
    ];
  }
  const summary = formatFlowSummary(t, item);
  return item.kind === 'tactics'
    ? [summary, t(`importing.defenceModes.${item.defenceMode}`)]
    : [summary];
}

export function FileSummary({item, hasCapHint}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card style={styles.summary}>
      <View style={styles.summaryHeading}>
        <Text variant="heading">{item.title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {listDetails(t, item).join(' · ')}
        </Text>
      </View>
      {'description' in item && item.description !== '' && (
        <Text variant="bodySmall" numberOfLines={2}>
          {item.description}
        </Text>
      )}
      {hasCapHint && (
        <StatusLine
          tone="positive"
          message={t('importing.capHint', {max: MAX_FREE_FLOW_COUNT})}
        />
      )}
    </Card>
  );
}
