import {useState, type ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {BrandMark} from 'src/components/BrandMark';
import {ErrorState} from 'src/components/ErrorState';
import {Screen, ScreenBannerContext} from 'src/components/Screen';
import {ToastProvider} from 'src/components/Toast';
import {createAppStore} from 'src/data/redux/createAppStore';
import {useAppLocalization} from 'src/features/language/useAppLocalization';
import {SaveErrorNotice} from 'src/features/storage/SaveErrorNotice';
import {useStartup} from 'src/features/storage/useStartup';
import {RootNavigator} from 'src/navigation/RootNavigator';
import {ServicesContext} from 'src/services/ServicesContext';
import {LocalizationContext} from './i18n';
import type {Services} from './services';
import {colors} from './theme';

interface Props {
  readonly services: Services;
}

const SAVE_ERROR_NOTICE = <SaveErrorNotice />;

function AppContent(): ReactElement {
  const localization = useAppLocalization();
  const t = localization.translate;
  const startup = useStartup();
  return (
    <LocalizationContext value={localization}>
      <ScreenBannerContext value={SAVE_ERROR_NOTICE}>
        <ToastProvider>
          {startup.status === 'ready' ? (
            <RootNavigator />
          ) : (
            <Screen>
              {startup.status === 'loading' ? (
                <View style={styles.splash}>
                  <BrandMark size={96} />
                </View>
              ) : (
                <ErrorState
                  title={t('common.startupFailed.title')}
                  message={t('common.startupFailed.message')}
                  onRetry={startup.retry}
                />
              )}
            </Screen>
          )}
        </ToastProvider>
      </ScreenBannerContext>
    </LocalizationContext>
  );
}

export function App({services}: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppContent />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.screen},
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
