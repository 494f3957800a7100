import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {Icon} from 'src/components/Icon';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {computeTimeline} from 'src/domain/timeline/computeTimeline';
import {formatNoteSummary} from 'src/features/export/labels';
import {useTranslation} from 'src/i18n';
import {SheetHeading} from './SheetHeading';
import {THUMBNAIL_SIZE, styles} from './styles';
import {Warning} from './Warning';

export const FlowSummary = memo(function FlowSummaryView({
  flow,
}: {
  readonly flow: Flow;
}): ReactElement {
  const t = useTranslation();
  const {invalidAction} = computeTimeline(flow);
  return (
    <>
      <SheetHeading
        leading={<CourtThumbnail flow={flow} size={THUMBNAIL_SIZE} />}
        title={t('common.share')}
        subtitle={`${flow.title} · ${t('flow.actionCount', {count: flow.actions.length})}`}
      />
      {invalidAction && (
        <Warning
          message={t('sharing.invalidAction', {
            number: invalidAction.actionIndex + 1,
          })}
        />
      )}
    </>
  );
});

export function NoteSummary({note}: {readonly note: Note}): ReactElement {
  const t = useTranslation();
  return (
    <SheetHeading
      leading={
        <View style={styles.noteIcon}>
          <Icon name="clipboard-text-outline" size={28} color="gold" />
        </View>
      }
      title={t('common.share')}
      subtitle={`${note.title} · ${formatNoteSummary(t, note)}`}
    />
  );
}
