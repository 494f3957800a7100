import type {ReactElement} from 'react';
import {Card} from 'src/components/Card';
import type {IconName} from 'src/components/Icon';
import type {Library} from 'src/domain/backup/library';
import type {RestorePlan} from 'src/domain/backup/planRestore';
import {useTranslation} from 'src/i18n';
import type {Translate} from 'src/i18n/types';
import {ContentRow} from './ContentRow';
import {styles} from './styles';

interface Props {
  readonly backup: Library;
  readonly plan: RestorePlan;
}

const RECORD_KINDS = ['flows', 'notes', 'folders', 'formations'] as const;
type RecordKind = (typeof RECORD_KINDS)[number];

const RECORD_ICONS: Record<RecordKind, IconName> = {
  flows: 'strategy',
  notes: 'notebook-outline',
  folders: 'folder-outline',
  formations: 'dots-triangle',
};

function listChangeLabels(
  t: Translate,
  plan: RestorePlan,
  kind: RecordKind,
): string[] {
  const updatedCount =
    kind === 'flows' || kind === 'notes' ? plan[kind].updated.length : 0;
  const addedCount = plan.changes[kind].length - updatedCount;
  return [
    ...(addedCount > 0 ? [t('backup.preview.added', {count: addedCount})] : []),
    ...(updatedCount > 0
      ? [t('backup.preview.updated', {count: updatedCount})]
      : []),
  ];
}

/** Lists what `backup` holds, beside what restoring it changes. */
export function BackupContents({backup, plan}: Props): ReactElement {
  const t = useTranslation();
  const {team} = backup;
  return (
    <Card style={styles.contents}>
      {RECORD_KINDS.filter(
        kind => kind === 'flows' || backup[kind].length > 0,
      ).map(kind => (
        <ContentRow
          key={kind}
          icon={RECORD_ICONS[kind]}
          title={t(`backup.preview.counts.${kind}`, {
            count: backup[kind].length,
          })}
          changes={listChangeLabels(t, plan, kind)}
        />
      ))}
      {team && (
        <ContentRow
          icon="account-group-outline"
          title={team.name || t('backup.preview.team')}
          subtitle={t('backup.preview.counts.members', {
            count: team.members.length,
          })}
          changes={plan.changes.team ? [t('backup.preview.teamChanged')] : []}
        />
      )}
    </Card>
  );
}
