import {useState} from 'react';
import {useToast} from 'src/components/Toast';
import {useTranslation} from 'src/i18n';

export interface ConfirmedDeletion<Target> {
  /** The record that awaits confirmation. */
  readonly target: Target | null;
  requestDeletion(target: Target): void;
  confirmDeletion(): void;
  cancelDeletion(): void;
}

/** Holds the state of a confirmation dialog. Shows a toast if `deleteTarget` rejects. */
export function useConfirmedDeletion<Target>(
  deleteTarget: (target: Target) => Promise<unknown>,
): ConfirmedDeletion<Target> {
  const t = useTranslation();
  const showToast = useToast();
  const [target, setTarget] = useState<Target | null>(null);

  function confirmDeletion(): void {
    if (target !== null) {
      deleteTarget(target).catch(() => showToast(t('common.deleteFailed')));
    }
    setTarget(null);
  }

  return {
    target,
    requestDeletion: setTarget,
    confirmDeletion,
    cancelDeletion: () => setTarget(null),
  };
}
