import type {ReactElement} from 'react';
import type {ListRowProps} from 'src/components/ListRow';
import {MenuSheet} from 'src/components/MenuSheet';
import {Text} from 'src/components/Text';
import type {NoteEntry} from 'src/domain/library/types';
import {createEntry} from 'src/domain/note/editNote';
import {useTranslation} from 'src/i18n';

const ACTIVITY_PRESETS = [
  {name: 'warmUp', icon: 'run', minutes: 10},
  {name: 'waterBreak', icon: 'cup-water', minutes: 2},
  {name: 'teamTalk', icon: 'bullhorn-outline', minutes: 5},
  {name: 'match', icon: 'soccer', minutes: 15},
  {name: 'coolDown', icon: 'yoga', minutes: 5},
] as const;

interface Props {
  readonly isOpen: boolean;
  readonly onSelect: (entry: NoteEntry) => void;
  readonly onSelectOther: () => void;
  readonly onClose: () => void;
}

/** Offers the common entries that have no flow. */
export function ActivityMenu({
  isOpen,
  onSelect,
  onSelectOther,
  onClose,
}: Props): ReactElement {
  const t = useTranslation();
  const presetItems = ACTIVITY_PRESETS.map(
    ({name, icon, minutes}): ListRowProps => {
      const title = t(`notes.activities.${name}`);
      return {
        title,
        icon,
        trailing: (
          <Text variant="labelSmall" color="textSecondary">
            {t('notes.minutes', {minutes})}
          </Text>
        ),
        onPress: () => onSelect(createEntry({title, minutes})),
      };
    },
  );
  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('notes.activities.title')}
      items={[
        ...presetItems,
        {
          title: t('notes.activities.other'),
          icon: 'pencil-outline',
          onPress: onSelectOther,
        },
      ]}
    />
  );
}
