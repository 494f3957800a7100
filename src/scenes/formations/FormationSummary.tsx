import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import type {Formation} from 'src/domain/flow/types';
import {FormationThumbnail} from './FormationThumbnail';
import {styles} from './styles';

const THUMBNAIL_SIZE = 92;

interface Props {
  readonly formation: Formation;
  readonly subtitle: string;
  /** The button on the right. */
  readonly children?: ReactNode;
}

export function FormationSummary({
  formation,
  subtitle,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <FormationThumbnail formation={formation} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={3}>
          {formation.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
