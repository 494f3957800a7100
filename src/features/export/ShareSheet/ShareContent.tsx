import type {ReactElement} from 'react';
import {ListRow} from 'src/components/ListRow';
import type {CaptureDrawing} from 'src/features/export/capture/useDrawingCapture';
import type {ShareSubject} from 'src/features/export/types';
import {useTranslation} from 'src/i18n';
import {FormatRow} from './FormatRow';
import {MediaResult} from './MediaResult';
import {FlowSummary, NoteSummary} from './SubjectSummary';
import {useExportJob} from './useExportJob';
import {useExportOptions} from './useExportOptions';

interface Props {
  readonly subject: ShareSubject;
  readonly captureDrawing: CaptureDrawing;
  readonly isNumbersOnly: boolean;
  readonly onToggleNumbersOnly: () => void;
}

export function ShareContent({
  subject,
  captureDrawing,
  isNumbersOnly,
  onToggleNumbersOnly,
}: Props): ReactElement {
  const t = useTranslation();
  const options = useExportOptions(subject, isNumbersOnly);
  const job = useExportJob(captureDrawing);
  if (job.state.status === 'ready') {
    return <MediaResult media={job.state.media} onBack={job.resetExport} />;
  }
  return (
    <>
      {subject.type === 'flow' ? (
        <FlowSummary flow={subject.flow} />
      ) : (
        <NoteSummary note={subject.note} />
      )}
      <ListRow
        title={t('sharing.numbersOnly.title')}
        subtitle={t('sharing.numbersOnly.subtitle')}
        isOn={isNumbersOnly}
        isDisabled={job.state.status === 'running'}
        onPress={onToggleNumbersOnly}
      />
      {options.map(option => (
        <FormatRow key={option.format} option={option} job={job} />
      ))}
    </>
  );
}
