import type {ReactElement} from 'react';
import {isLibraryEmpty} from 'src/domain/backup/library';
import type {RestorePlan} from 'src/domain/backup/planRestore';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import {formatItemTitles} from 'src/features/backup/formatItemTitles';
import {useTranslation} from 'src/i18n';
import {StatusLine} from 'src/scenes/import/StatusLine';

interface Props {
  readonly plan: RestorePlan;
}

/** States what the restore keeps, and each exception to it. */
export function PlanStatusLines({plan}: Props): ReactElement {
  const t = useTranslation();
  const blockedItems = [...plan.flows.blocked, ...plan.notes.blocked];
  return (
    <>
      <StatusLine
        tone="positive"
        message={t(
          isLibraryEmpty(plan.changes) && blockedItems.length === 0
            ? 'backup.preview.upToDate'
            : 'backup.preview.mergeHint',
        )}
      />
      {plan.overCapFlowCount > 0 && (
        <StatusLine
          tone="neutral"
          message={t('backup.preview.overCap', {
            count: plan.overCapFlowCount,
            max: MAX_FREE_FLOW_COUNT,
          })}
        />
      )}
      {blockedItems.length > 0 && (
        <StatusLine
          tone="warning"
          message={[
            t('backup.preview.blocked', {count: blockedItems.length}),
            formatItemTitles(t, blockedItems),
          ].join('\n')}
        />
      )}
    </>
  );
}
