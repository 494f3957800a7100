import {useAppSelector} from 'src/data/redux/hooks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {listOwnedIds, type ProductId} from 'src/domain/library/entitlement';

export function useOwnedIds(): ProductId[] {
  return listOwnedIds(useAppSelector(selectPreferences));
}
