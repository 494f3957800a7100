import {useToast} from 'src/components/Toast';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';
import {
  selectPreferences,
  updatePreferences,
} from 'src/data/redux/preferences/preferencesSlice';
import type {PurchaseFlags} from 'src/domain/library/entitlement';
import {useTranslation} from 'src/i18n';
import {resolveLanguage, type LanguageCode} from 'src/i18n/languages';

type Plan = 'free' | 'adsRemoved' | 'unlimited';

interface SettingsViewModel {
  readonly plan: Plan;
  /** Null follows the device. */
  readonly chosenLanguage: LanguageCode | null;
  chooseLanguage(languageCode: LanguageCode | null): void;
}

function getPlan({unlimitedFlows, adsRemoved}: PurchaseFlags): Plan {
  if (unlimitedFlows) {
    return 'unlimited';
  }
  return adsRemoved ? 'adsRemoved' : 'free';
}

export function useSettingsViewModel(): SettingsViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const preferences = useAppSelector(selectPreferences);
  const {languageTag} = preferences;
  return {
    plan: getPlan(preferences),
    chosenLanguage:
      languageTag === null ? null : resolveLanguage([languageTag]),
    chooseLanguage: languageCode =>
      dispatch(updatePreferences({languageTag: languageCode})).catch(() =>
        showToast(t('common.saveFailed')),
      ),
  };
}
