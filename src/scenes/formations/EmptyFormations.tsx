import type {ReactElement} from 'react';
import {View} from 'react-native';
import {EmptyState} from 'src/components/EmptyState';
import {Icon} from 'src/components/Icon';
import {getPresetFormation} from 'src/domain/presets/formations';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {FormationThumbnail} from './FormationThumbnail';
import {styles} from './styles';

const ILLUSTRATION_HEIGHT_RATIO = 0.22;
const EXAMPLE_FORMATION = getPresetFormation('1-2-1');

export function EmptyFormations(): ReactElement {
  const t = useTranslation();
  const {height} = useWindowLayout();
  return (
    <EmptyState
      title={t('team.formations.empty.title')}
      message={t('team.formations.empty.message')}
      illustration={
        <View style={styles.illustration}>
          <FormationThumbnail
            formation={EXAMPLE_FORMATION}
            size={Math.round(height * ILLUSTRATION_HEIGHT_RATIO)}
          />
          <View style={styles.saveBadge}>
            <Icon name="content-save-outline" color="gold" />
          </View>
        </View>
      }
    />
  );
}
