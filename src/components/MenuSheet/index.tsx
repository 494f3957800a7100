import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ListRow, type ListRowProps} from 'src/components/ListRow';
import {Sheet} from 'src/components/Sheet';

interface Props {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title: string;
  /** A `false` item is left out. Choosing an item closes the sheet. */
  readonly items: readonly (ListRowProps | false)[];
  /** Shown above the items. */
  readonly children?: ReactNode;
}

export function MenuSheet({
  isOpen,
  onClose,
  title,
  items,
  children,
}: Props): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      <View>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                {...item}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
