import type {ReactElement, ReactNode} from 'react';
import {Button} from 'src/components/Button';
import {EmptyState} from 'src/components/EmptyState';
import {useTranslation} from 'src/i18n';

interface Props {
  readonly title?: string;
  readonly message?: string;
  readonly onRetry: () => void;
  /** Further buttons. */
  readonly children?: ReactNode;
}

export function ErrorState({
  title,
  message,
  onRetry,
  children,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
