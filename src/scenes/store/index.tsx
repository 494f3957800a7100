import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {BrandMark} from 'src/components/BrandMark';
import {Header} from 'src/components/Header';
import {Screen} from 'src/components/Screen';
import {Text} from 'src/components/Text';
import {PurchaseOptions} from 'src/features/purchases/PurchaseOptions';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {FlowUsage} from './FlowUsage';
import {styles} from './styles';
import {useStoreViewModel} from './useStoreViewModel';

export function StoreScene({navigation}: SceneProps<'Store'>): ReactElement {
  const t = useTranslation();
  const {purchases, isUnlimited, ownFlowCount} = useStoreViewModel();
  const {columnCount, isTablet} = useWindowLayout();
  const isWide = columnCount > 1;
  const plan = isUnlimited ? 'unlimited' : 'free';
  return (
    <Screen isNarrow>
      <Header title={t('purchases.store.title')} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isWide && styles.columns,
          isTablet && styles.centered,
        ]}>
        <View style={[styles.summary, isWide && styles.column]}>
          <BrandMark size={56} />
          <Text variant="title" role="heading" isCentered>
            {t(`purchases.store.${plan}.title`)}
          </Text>
          <Text variant="bodySmall" color="textSecondary" isCentered>
            {t(`purchases.store.${plan}.message`)}
          </Text>
          {!isUnlimited && <FlowUsage ownFlowCount={ownFlowCount} />}
        </View>
        <View style={isWide && styles.column}>
          <PurchaseOptions purchases={purchases} />
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.footnote}>
            {t('purchases.store.footnote')}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
