import {useMemo} from 'react';
import {useAppSelector} from 'src/data/redux/hooks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {createLocalization, type Localization} from 'src/i18n';
import {resolveLanguage} from 'src/i18n/languages';
import {useServices} from 'src/services/ServicesContext';

/** Uses the language chosen in Settings, else the device's. */
export function useAppLocalization(): Localization {
  const {device} = useServices();
  const chosenTag = useAppSelector(
    state => selectPreferences(state).languageTag,
  );
  const languageCode = resolveLanguage(
    chosenTag === null ? device.getLanguageTags() : [chosenTag],
  );
  return useMemo(() => createLocalization(languageCode), [languageCode]);
}
