import type {ReactElement} from 'react';
import type {IconName} from 'src/components/Icon';
import {ListRow} from 'src/components/ListRow';
import {Notice} from 'src/components/Notice';
import type {ExportFormat} from 'src/features/export/types';
import {useTranslation} from 'src/i18n';
import {ProgressCard} from './ProgressCard';
import type {ExportJob} from './useExportJob';
import type {ExportOption} from './useExportOptions';
import {Warning} from './Warning';

const ICONS: Record<ExportFormat, IconName> = {
  video: 'movie-open-outline',
  image: 'image-outline',
  stepSheet: 'view-grid-outline',
  planSheet: 'file-document-multiple-outline',
  flowFile: 'file-send-outline',
  noteFile: 'file-send-outline',
};

interface Props {
  readonly option: ExportOption;
  readonly job: ExportJob;
}

export function FormatRow({
  option,
  job: {state, startExport, resetExport},
}: Props): ReactElement {
  const t = useTranslation();
  const {format} = option;
  const subtitle = t(
    option.subtitleKey ?? `sharing.formats.${format}.subtitle`,
  );
  if (state.status === 'running' && state.format === format) {
    return (
      <ProgressCard
        icon={ICONS[format]}
        title={t(`sharing.formats.${format}.progress`, {
          percent: state.percent,
        })}
        subtitle={subtitle}
        percent={state.percent}
        onCancel={resetExport}
      />
    );
  }
  return (
    <>
      <ListRow
        variant="card"
        icon={ICONS[format]}
        title={t(`sharing.formats.${format}.title`)}
        subtitle={subtitle}
        hasChevron
        isDisabled={option.isDisabled || state.status === 'running'}
        onPress={() => startExport(option)}
      />
      {state.status === 'failed' && state.format === format && (
        <Notice
          message={t('sharing.errors.failed')}
          actionLabel={t('common.retry')}
          onAction={() => startExport(option)}
        />
      )}
      {state.status === 'tooLarge' && state.format === format && (
        <Warning
          message={t(
            format === 'noteFile'
              ? 'sharing.errors.noteTooLarge'
              : 'sharing.errors.flowTooLarge',
          )}
        />
      )}
    </>
  );
}
