import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from 'src/components/ListRow';
import {SectionTitle} from 'src/components/SectionTitle';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import {formatEntryTime} from 'src/features/notes/entryLabels';
import {useTranslation} from 'src/i18n';
import type {SlideProps} from 'src/scenes/presenter/types';
import {styles} from './styles';

interface Props extends SlideProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Shows the current entry's full description, and jumps to any other entry. */
export function OutlineSheet({
  isOpen,
  entry,
  viewModel,
  onClose,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={entry.displayTitle}>
      {entry.description !== '' && <Text>{entry.description}</Text>}
      <SectionTitle title={t('notes.plan')} />
      <View role="radiogroup">
        {viewModel.entries.map(listedEntry => (
          <ListRow
            key={listedEntry.id}
            title={listedEntry.displayTitle}
            subtitle={
              listedEntry.minutes > 0
                ? formatEntryTime(t, listedEntry)
                : undefined
            }
            isChecked={listedEntry.id === entry.id}
            leading={
              <Text
                variant="subheading"
                color="textSecondary"
                style={styles.ordinal}>
                {listedEntry.index + 1}
              </Text>
            }
            onPress={() => {
              onClose();
              viewModel.showEntry(listedEntry.index);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
