import {useCallback, useState} from 'react';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {updatePreferences} from 'src/data/redux/preferences/preferencesSlice';
import {loadTutorial} from 'src/data/redux/tutorial/loadTutorial';
import type {Flow} from 'src/domain/flow/types';
import {useAsyncLoad} from 'src/features/storage/useAsyncLoad';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useOpenFlow} from 'src/scenes/board/useOpenFlow';

interface TutorialViewModel {
  readonly flow: Flow | null;
  readonly hasLoadError: boolean;
  retryLoad(): void;
  finishTutorial(): void;
}

export function useTutorialViewModel(): TutorialViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [title] = useState(() => t('tutorial.flowTitle'));
  const {value, status, retry} = useAsyncLoad(
    useCallback(() => dispatch(loadTutorial(title)), [dispatch, title]),
  );

  function finishTutorial(): void {
    dispatch(updatePreferences({tutorialDone: true})).catch(() =>
      showToast(t('common.saveFailed')),
    );
    if (navigation.isFocused()) {
      navigation.popTo(navigation.canGoBack() ? 'Settings' : 'Home');
    }
  }

  return {
    flow: useOpenFlow(value?.flow, value?.isPersistent ?? false),
    hasLoadError: status === 'error',
    retryLoad: retry,
    finishTutorial,
  };
}
