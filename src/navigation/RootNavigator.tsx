import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'src/components/ErrorBoundary';
import {useAppSelector} from 'src/data/redux/hooks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {useIncomingFiles} from 'src/features/import/useIncomingFiles';
import {useOwnershipSync} from 'src/features/purchases/useOwnershipSync';
import {BoardScene} from 'src/scenes/board';
import {TutorialScene} from 'src/scenes/board/tutorial';
import {FormationsScene} from 'src/scenes/formations';
import {HomeScene} from 'src/scenes/home';
import {ImportScene} from 'src/scenes/import';
import {NewFlowScene} from 'src/scenes/new-flow';
import {NoteEditorScene} from 'src/scenes/note-editor';
import {PresenterScene} from 'src/scenes/presenter';
import {SamplesScene} from 'src/scenes/samples';
import {SettingsScene} from 'src/scenes/settings';
import {StoreScene} from 'src/scenes/store';
import {TeamScene} from 'src/scenes/team';
import {colors} from 'src/theme';
import type {AppNavigation, RootRoutes} from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();
const THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.screen},
};

/** From iOS 26 the back swipe covers the whole screen, where it would steal traces and scrubs. */
const COURT_OPTIONS: NativeStackNavigationOptions = {gestureEnabled: false};

interface SceneLayoutProps {
  readonly navigation: Pick<AppNavigation, 'canGoBack' | 'goBack'>;
  readonly children: ReactElement;
}

function renderSceneLayout({
  navigation,
  children,
}: SceneLayoutProps): ReactElement {
  return (
    <ErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  const isTutorialDone = useAppSelector(
    state => selectPreferences(state).tutorialDone,
  );
  useOwnershipSync();
  useIncomingFiles(isReady ? navigation : null);
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={THEME}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={isTutorialDone ? 'Home' : 'Tutorial'}
        screenOptions={{headerShown: false}}
        screenLayout={renderSceneLayout}>
        <Stack.Screen name="Home" component={HomeScene} />
        <Stack.Screen
          name="Tutorial"
          component={TutorialScene}
          options={COURT_OPTIONS}
        />
        <Stack.Screen name="NewFlow" component={NewFlowScene} />
        <Stack.Screen
          name="Board"
          component={BoardScene}
          options={COURT_OPTIONS}
        />
        <Stack.Screen
          name="Samples"
          component={SamplesScene}
          options={COURT_OPTIONS}
        />
        <Stack.Screen name="NoteEditor" component={NoteEditorScene} />
        <Stack.Screen
          name="Presenter"
          component={PresenterScene}
          options={COURT_OPTIONS}
        />
        <Stack.Screen
          name="Import"
          component={ImportScene}
          options={COURT_OPTIONS}
        />
        <Stack.Screen name="Team" component={TeamScene} />
        <Stack.Screen name="Formations" component={FormationsScene} />
        <Stack.Screen name="Settings" component={SettingsScene} />
        <Stack.Screen name="Store" component={StoreScene} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
