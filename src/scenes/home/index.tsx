import {useState, type ReactElement} from 'react';
import {Screen} from 'src/components/Screen';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {
  LIBRARY_ITEM_KINDS,
  type LibraryItemKind,
} from 'src/domain/library/types';
import {AdSlot} from 'src/features/purchases/AdSlot';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {HomeHeader} from './header';
import {LibraryTab} from './LibraryTab';
import {styles} from './styles';

function Library({
  initialKind,
}: {
  readonly initialKind: LibraryItemKind;
}): ReactElement {
  const t = useTranslation();
  const isWide = useWindowLayout().columnCount > 1;
  const [kind, setKind] = useState(initialKind);
  const tabs = (
    <SegmentedControl
      label={t('home.library')}
      values={LIBRARY_ITEM_KINDS}
      selectedValue={kind}
      getLabel={value => t(`home.tabs.${value}`)}
      onChange={setKind}
      style={isWide && styles.inlineTabs}
    />
  );
  return (
    <Screen>
      <HomeHeader>{isWide && tabs}</HomeHeader>
      {!isWide && tabs}
      <LibraryTab key={kind} kind={kind} />
      <AdSlot />
    </Screen>
  );
}

export function HomeScene({route: {params}}: SceneProps<'Home'>): ReactElement {
  return (
    <Library key={params?.revealId} initialKind={params?.kind ?? 'flow'} />
  );
}
