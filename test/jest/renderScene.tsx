import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ScreenBannerContext} from 'src/components/Screen';
import {ToastProvider} from 'src/components/Toast';
import {createAppStore} from 'src/data/redux/createAppStore';
import {preferencesChanged} from 'src/data/redux/preferences/preferencesSlice';
import type {Size} from 'src/domain/court/layout';
import {SaveErrorNotice} from 'src/features/storage/SaveErrorNotice';
import type {RootRoutes, SceneProps} from 'src/navigation/routes';
import type {LibraryBatch} from 'src/repositories';
import {ServicesContext} from 'src/services/ServicesContext';
import {
  createFakeServices,
  type FakeServices,
} from 'test/fakes/createFakeServices';

const ROUTE_NAMES: (keyof RootRoutes)[] = [
  'Home',
  'Tutorial',
  'NewFlow',
  'Samples',
  'Board',
  'NoteEditor',
  'Presenter',
  'Import',
  'Team',
  'Formations',
  'Settings',
  'Store',
];
const Stack = createNativeStackNavigator();

/** The size that layOutViews gives to every measured view. It is the Board's stage on a 390 pt phone. */
export const MEASURED_SIZE: Size = {width: 366, height: 540};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function BlankScene(): null {
  return null;
}

/** Runs the timers and the promises that are due within `durationMs`. */
export function advanceTime(durationMs: number = 50): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends a layout event to each view that listens for one, because the test renderer has no layout. */
export async function layOutViews(): Promise<void> {
  for (const view of screen.root.findAll(
    node => String(node.type) === 'View' && node.props.onLayout,
  )) {
    act(() =>
      view.props.onLayout({
        nativeEvent: {layout: {x: 0, y: 0, ...MEASURED_SIZE}},
      }),
    );
  }
  await advanceTime();
}

interface SceneOptions<Name extends keyof RootRoutes> {
  readonly params?: RootRoutes[Name];
  readonly services?: FakeServices;
  readonly library?: LibraryBatch;
}

/** Renders `Scene` as the route `name`, above a blank Home. Every other route is blank. */
export async function renderScene<Name extends keyof RootRoutes>(
  name: Name,
  Scene: ComponentType<SceneProps<Name>>,
  {params, services = createFakeServices(), library}: SceneOptions<Name> = {},
) {
  if (library) {
    await services.repositories.saveBatch(library);
  }
  const store = createAppStore(services);
  store.dispatch(preferencesChanged(await services.preferenceStorage.load()));
  const navigation = createNavigationContainerRef<RootRoutes>();
  const routes = name === 'Home' ? [{name}] : [{name: 'Home'}, {name, params}];
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ScreenBannerContext value={<SaveErrorNotice />}>
            <ToastProvider>
              <NavigationContainer ref={navigation} initialState={{routes}}>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  {ROUTE_NAMES.map(routeName => (
                    <Stack.Screen
                      key={routeName}
                      name={routeName}
                      component={routeName === name ? Scene : BlankScene}
                    />
                  ))}
                </Stack.Navigator>
              </NavigationContainer>
            </ToastProvider>
          </ScreenBannerContext>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  await layOutViews();
  return {services, store, navigation};
}

/** Presses a control and lets its effects, such as a closing sheet, finish. */
export async function pressControl(
  name: string | RegExp,
  role: string = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(300);
}
