import type {ReactElement} from 'react';
import {ErrorState} from 'src/components/ErrorState';
import {Header} from 'src/components/Header';
import {LoadingState} from 'src/components/LoadingState';
import {Screen} from 'src/components/Screen';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {BoardEditor} from './BoardEditor';
import {useBoardViewModel} from './useBoardViewModel';

export function BoardScene({route}: SceneProps<'Board'>): ReactElement {
  const t = useTranslation();
  const {flow, hasLoadError, retryLoad, goBack} = useBoardViewModel(
    route.params.flowId,
  );
  if (flow) {
    return <BoardEditor flow={flow} />;
  }
  return (
    <Screen>
      <Header title={hasLoadError ? t('board.title') : ''} onBack={goBack} />
      {hasLoadError ? <ErrorState onRetry={retryLoad} /> : <LoadingState />}
    </Screen>
  );
}
