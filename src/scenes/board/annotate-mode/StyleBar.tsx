import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ColorSwatch} from 'src/components/ColorSwatch';
import type {IconName} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {PromptSheet} from 'src/components/PromptSheet';
import {Touchable} from 'src/components/Touchable';
import type {AnnotationVariant} from 'src/domain/flow/annotations';
import type {Annotation} from 'src/domain/flow/types';
import {MAX_ANNOTATION_TEXT_LENGTH} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {CourtBar, CourtDock} from 'src/scenes/board/stage/CourtDock';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {annotationColors} from 'src/theme';
import {computeSelectionGeometry} from './selectionGeometry';
import {styles} from './styles';
import {useStyleBarViewModel} from './useStyleBarViewModel';

const VARIANT_ICONS: Record<AnnotationVariant, IconName> = {
  ellipse: 'circle-outline',
  rectangle: 'square-outline',
  triangle: 'triangle-outline',
  star: 'star',
  cross: 'close',
  check: 'check',
  warning: 'alert-outline',
};
const SIZE_SAMPLE_PT = 4;

export function StyleBar({
  selection,
}: {
  readonly selection: Annotation | undefined;
}): ReactElement {
  const t = useTranslation();
  const {layout} = useStage();
  const viewModel = useStyleBarViewModel(selection);
  const [isEditingText, setIsEditingText] = useState(false);
  return (
    <CourtDock
      avoidedPoint={
        selection && computeSelectionGeometry(selection, layout).center
      }>
      {(selection || viewModel.variants.length > 0) && (
        <CourtBar>
          {viewModel.variants.map(variant => (
            <IconButton
              key={variant}
              icon={VARIANT_ICONS[variant]}
              label={t(`annotate.variants.${variant}`)}
              isSelected={variant === viewModel.selectedVariant}
              onPress={() => viewModel.setVariant(variant)}
            />
          ))}
          {selection?.tool === 'text' && (
            <IconButton
              icon="pencil-outline"
              label={t('annotate.editText')}
              onPress={() => setIsEditingText(true)}
            />
          )}
          {selection && (
            <IconButton
              icon="trash-can-outline"
              label={t('annotate.delete')}
              onPress={viewModel.deleteSelection}
            />
          )}
        </CourtBar>
      )}
      <CourtBar>
        {annotationColors.map(({name, value}, index) => (
          <ColorSwatch
            key={name}
            color={value}
            label={t(`annotate.colors.${name}`)}
            isSelected={value === viewModel.color}
            onPress={() => viewModel.setColor(index)}
          />
        ))}
        <Touchable
          aria-label={t('annotate.size')}
          onPress={viewModel.cycleSize}
          style={styles.sizeButton}>
          <View
            style={[
              styles.sizeSample,
              {height: viewModel.size * SIZE_SAMPLE_PT},
            ]}
          />
        </Touchable>
      </CourtBar>
      <PromptSheet
        isOpen={isEditingText}
        onClose={() => setIsEditingText(false)}
        title={t('annotate.editText')}
        label={t('annotate.tools.text')}
        initialText={selection?.text ?? ''}
        maxLength={MAX_ANNOTATION_TEXT_LENGTH}
        onSubmit={viewModel.setText}
      />
    </CourtDock>
  );
}
