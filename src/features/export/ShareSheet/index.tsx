import type {ReactElement} from 'react';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import type {ShareSubject} from 'src/features/export/types';
import {useTranslation} from 'src/i18n';

export type {ShareSubject};

interface Props {
  /** Null closes the sheet. */
  readonly subject: ShareSubject | null;
  readonly onClose: () => void;
}

export function ShareSheet({subject, onClose}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Sheet
      isOpen={subject !== null}
      onClose={onClose}
      title={t('common.share')}>
      <Text color="textSecondary">
        {subject?.type === 'flow' ? subject.flow.title : subject?.note.title}
      </Text>
    </Sheet>
  );
}
