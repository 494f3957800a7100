import type {ReactElement} from 'react';
import {Header} from 'src/components/Header';
import {Screen} from 'src/components/Screen';
import type {SceneProps} from 'src/navigation/routes';

export function PresenterScene({
  navigation,
}: SceneProps<'Presenter'>): ReactElement {
  return (
    <Screen>
      <Header title="" onBack={navigation.goBack} />
    </Screen>
  );
}
