import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {APP_VERSION} from 'src/appInfo';
import {BrandMark} from 'src/components/BrandMark';
import {Header} from 'src/components/Header';
import {ListRow} from 'src/components/ListRow';
import {Screen} from 'src/components/Screen';
import {Text} from 'src/components/Text';
import {BackupSection} from 'src/features/backup/BackupSection';
import {useTranslation} from 'src/i18n';
import {LANGUAGES, LANGUAGE_CODES} from 'src/i18n/languages';
import type {SceneProps} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {PrivacyCard} from './PrivacyCard';
import {SettingsPanel} from './SettingsPanel';
import {styles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene({
  navigation,
}: SceneProps<'Settings'>): ReactElement {
  const t = useTranslation();
  const {plan, chosenLanguage, chooseLanguage} = useSettingsViewModel();
  const isWide = useWindowLayout().columnCount > 1;
  const columnStyle = [styles.column, isWide && styles.fill];
  return (
    <Screen isNarrow>
      <Header title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView>
        <View style={isWide ? styles.columns : styles.column}>
          <View style={columnStyle}>
            <SettingsPanel title={t('settings.sections.coaching')}>
              <ListRow
                icon="account-group"
                title={t('team.title')}
                subtitle={t('settings.teamHint')}
                hasChevron
                onPress={() => navigation.navigate('Team')}
              />
              <ListRow
                icon="strategy"
                title={t('team.formations.title')}
                subtitle={t('settings.formationsHint')}
                hasChevron
                onPress={() => navigation.navigate('Formations')}
              />
              <ListRow
                icon="gesture-tap"
                title={t('settings.replayTutorial')}
                subtitle={t('settings.replayTutorialHint')}
                hasChevron
                onPress={() => navigation.navigate('Tutorial')}
              />
            </SettingsPanel>
            <SettingsPanel title={t('settings.sections.purchases')}>
              <ListRow
                icon="storefront-outline"
                title={t('purchases.store.title')}
                subtitle={t(`settings.plans.${plan}`)}
                hasChevron
                onPress={() => navigation.navigate('Store')}
              />
            </SettingsPanel>
            <SettingsPanel title={t('settings.sections.language')}>
              <View
                role="radiogroup"
                aria-label={t('settings.sections.language')}>
                <ListRow
                  icon="cellphone"
                  title={t('settings.deviceLanguage')}
                  isChecked={chosenLanguage === null}
                  onPress={() => chooseLanguage(null)}
                />
                {LANGUAGE_CODES.map(code => (
                  <ListRow
                    key={code}
                    icon="translate"
                    title={LANGUAGES[code].name}
                    isChecked={code === chosenLanguage}
                    onPress={() => chooseLanguage(code)}
                  />
                ))}
              </View>
            </SettingsPanel>
          </View>
          <View style={columnStyle}>
            <SettingsPanel title={t('settings.sections.data')}>
              <BackupSection />
            </SettingsPanel>
            <PrivacyCard />
          </View>
        </View>
        <View style={styles.about}>
          <BrandMark />
          <Text variant="subheading">{t('common.appName')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('settings.version', {version: APP_VERSION})}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
