import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {styles} from './styles';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
  /** Makes the row a switch. */
  readonly isOn?: boolean;
  /** Makes the row a radio button. */
  readonly isChecked?: boolean;
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  /** "card" stands alone, and "plain" belongs in a menu or a panel. */
  readonly variant?: 'card' | 'plain';
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

function getRole({
  isOn,
  isChecked,
}: ListRowProps): 'switch' | 'radio' | 'button' {
  if (isOn !== undefined) {
    return 'switch';
  }
  return isChecked === undefined ? 'button' : 'radio';
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    onPress,
    isOn,
    isChecked,
    variant = 'plain',
  } = props;
  const color = props.isDestructive ? 'error' : 'text';
  const Container = variant === 'card' ? Card : Touchable;
  return (
    <Container
      role={getRole(props)}
      aria-checked={isOn ?? isChecked}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={[styles.row, styles[variant]]}>
      {props.leading}
      {icon && <Icon name={icon} size={24} color={color} />}
      <View style={styles.texts}>
        <Text variant="subheading" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {props.trailing}
      {isOn !== undefined && (
        <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
          <View style={styles.switchThumb} />
        </View>
      )}
      {isChecked && <Icon name="check" color="gold" />}
      {props.hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}
