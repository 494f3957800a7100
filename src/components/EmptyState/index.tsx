import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {breakpoints} from 'src/theme';
import {styles} from './styles';

interface Props {
  readonly title: string;
  readonly message: string;
  readonly icon?: IconName;
  /** A picture to show in place of the icon. */
  readonly illustration?: ReactNode;
  /** The buttons that say what to do next. */
  readonly children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: Props): ReactElement {
  // On a short screen the icon would push the buttons out of view.
  const hasRoomForIcon = useWindowDimensions().height >= breakpoints.medium;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled">
      {illustration}
      {icon && hasRoomForIcon && (
        <View style={styles.iconFrame}>
          <Icon name={icon} size={36} color="gold" />
        </View>
      )}
      <Text variant="title" role="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.text}>
        {message}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}
