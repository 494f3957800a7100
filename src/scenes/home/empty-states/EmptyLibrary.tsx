import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {EmptyState} from 'src/components/EmptyState';
import {clampNumber} from 'src/domain/geometry/point';
import type {LibraryItemKind} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {FlowIllustration} from './FlowIllustration';
import {NoteIllustration} from './NoteIllustration';
import {styles} from './styles';

const MAX_ILLUSTRATION_SIZE = 190;
/** The height that the header, the tabs, the texts, the buttons and the ad take in one column. */
const RESERVED_HEIGHT = 480;

interface Props {
  readonly kind: LibraryItemKind;
  readonly createLabel: string;
  readonly onCreate: () => void;
  readonly onBrowseSamples: () => void;
}

export function EmptyLibrary({
  kind,
  createLabel,
  onCreate,
  onBrowseSamples,
}: Props): ReactElement {
  const t = useTranslation();
  const {height, isLandscape, isTablet} = useWindowLayout();
  const isSideBySide = isLandscape && !isTablet;
  const Illustration = kind === 'flow' ? FlowIllustration : NoteIllustration;
  const size = isSideBySide
    ? MAX_ILLUSTRATION_SIZE
    : clampNumber(
        height - RESERVED_HEIGHT,
        MAX_ILLUSTRATION_SIZE / 3,
        MAX_ILLUSTRATION_SIZE,
      );
  const illustration = (
    <View
      aria-hidden
      style={[
        styles.illustration,
        {marginBottom: size / 8, borderRadius: size / 8},
      ]}>
      <Illustration size={size} />
    </View>
  );
  return (
    <View style={styles.row}>
      {isSideBySide && illustration}
      <View style={styles.column}>
        <EmptyState
          title={t(`home.empty.${kind}.title`)}
          message={t(`home.empty.${kind}.message`)}
          illustration={!isSideBySide && illustration}>
          <Button icon="plus" label={createLabel} onPress={onCreate} />
          {kind === 'flow' && (
            <Button
              variant="secondary"
              label={t('home.browseSamples')}
              onPress={onBrowseSamples}
            />
          )}
        </EmptyState>
      </View>
    </View>
  );
}
