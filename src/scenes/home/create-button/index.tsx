import type {ReactElement} from 'react';
import {Icon} from 'src/components/Icon';
import {PrimaryGradient} from 'src/components/PrimaryGradient';
import {Touchable} from 'src/components/Touchable';
import {styles} from './styles';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
}

/** Floats over the bottom right corner of its parent. */
export function CreateButton({label, onPress}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <PrimaryGradient />
      <Icon name="plus" size={30} color="primaryLabel" />
    </Touchable>
  );
}
