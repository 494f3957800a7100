import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {ANNOTATION_TOOLS, type AnnotationTool} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';
import {useAnnotationToolbarViewModel} from './useAnnotationToolbarViewModel';

const TOOL_ICONS: Record<AnnotationTool, IconName> = {
  pen: 'pen',
  arrow: 'arrow-top-right',
  shape: 'shape-outline',
  symbol: 'star-outline',
  distance: 'ruler',
  text: 'format-text',
};

export function AnnotationToolbar(): ReactElement {
  const t = useTranslation();
  const {selectedTool, selectTool} = useAnnotationToolbarViewModel();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {ANNOTATION_TOOLS.map(tool => (
        <IconButton
          key={tool}
          variant="control"
          icon={TOOL_ICONS[tool]}
          label={t(`annotate.tools.${tool}`)}
          isSelected={tool === selectedTool}
          onPress={() => selectTool(tool)}
          style={styles.tool}
        />
      ))}
    </View>
  );
}
