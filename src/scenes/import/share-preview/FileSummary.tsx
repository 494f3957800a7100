import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import {computeEntryTimes} from 'src/domain/note/timing';
import type {ShareFile} from 'src/domain/schema/fileSchema';
import {useTranslation} from 'src/i18n';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import type {Translate} from 'src/i18n/types';
import {StatusLine} from 'src/scenes/import/StatusLine';
import {styles} from './styles';

interface Props {
  readonly file: ShareFile;
  readonly hasFlowCap: boolean;
}

function listDetails(t: Translate, file: ShareFile): string[] {
  if (file.format === 'paralela.note') {
    return [
      t('importing.note'),
      t('importing.entryCount', {count: file.note.entries.length}),
      t('importing.minutes', {
        minutes: computeEntryTimes(file.note.entries).at(-1)?.endMinute ?? 0,
      }),
    ];
  }
  const summary = formatFlowSummary(t, file.flow);
  return file.flow.kind === 'tactics'
    ? [summary, t(`importing.defenceModes.${file.flow.defenceMode}`)]
    : [summary];
}

export function FileSummary({file, hasFlowCap}: Props): ReactElement {
  const t = useTranslation();
  const isFlowFile = file.format === 'paralela.flow';
  return (
    <Card style={styles.summary}>
      <View style={styles.summaryHeading}>
        <Text variant="heading">
          {isFlowFile ? file.flow.title : file.note.title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {listDetails(t, file).join(' · ')}
        </Text>
      </View>
      {!isFlowFile && file.note.description !== '' && (
        <Text variant="bodySmall" numberOfLines={2}>
          {file.note.description}
        </Text>
      )}
      {hasFlowCap && (isFlowFile || file.flows.length > 0) && (
        <StatusLine
          tone="positive"
          message={t('importing.capHint', {max: MAX_FREE_FLOW_COUNT})}
        />
      )}
    </Card>
  );
}
