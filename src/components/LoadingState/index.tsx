import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTranslation} from 'src/i18n';
import {colors} from 'src/theme';
import {styles} from './styles';

export function LoadingState(): ReactElement {
  const t = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.progress}
      />
    </View>
  );
}
