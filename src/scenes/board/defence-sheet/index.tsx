import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from 'src/components/Button';
import {IconButton} from 'src/components/IconButton';
import {SectionTitle} from 'src/components/SectionTitle';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import {DEFENCE_MODES} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {RecordedTracks} from 'src/scenes/board/record-defence/RecordedTracks';
import {usePanelWidth} from 'src/scenes/board/usePanelWidth';
import {sizes, spacing} from 'src/theme';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {AutoDefenceFields} from './AutoDefenceFields';
import {MarkList} from './MarkList';
import {styles} from './styles';
import {useDefenceSheetViewModel} from './useDefenceSheetViewModel';

const PORTRAIT_HEIGHT_SHARE = 0.47;

function DefenceSettingsForm({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const t = useTranslation();
  const viewModel = useDefenceSheetViewModel();
  const {defenceMode, actions} = viewModel.flow;
  return (
    <>
      <View style={styles.titleRow}>
        <SegmentedControl
          label={t('defence.title')}
          values={DEFENCE_MODES}
          selectedValue={defenceMode}
          getLabel={mode => t(`flow.defenceModes.${mode}`)}
          onChange={viewModel.setDefenceMode}
          style={styles.fill}
        />
        <IconButton
          variant="control"
          icon="check"
          label={t('common.done')}
          onPress={onClose}
        />
      </View>
      {defenceMode === 'auto' ? (
        <>
          <AutoDefenceFields {...viewModel} />
          <MarkList {...viewModel} />
        </>
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {t(`defence.modeHints.${defenceMode}`)}
        </Text>
      )}
      {defenceMode !== 'none' && (
        <>
          <SectionTitle title={t('defence.record.title')} />
          <RecordedTracks />
          {actions.length === 0 && (
            <Text variant="bodySmall" color="textSecondary">
              {t('defence.record.needsActions')}
            </Text>
          )}
          <Button
            icon="record-circle-outline"
            label={t('defence.record.start')}
            isDisabled={actions.length === 0}
            onPress={viewModel.startRecording}
          />
        </>
      )}
    </>
  );
}

/** Takes the place of the Board's controls, so that the whole court stays visible beside or above it. */
export function DefenceSheet(): ReactElement {
  const t = useTranslation();
  const {tools, setMode} = useBoard();
  const {height} = useWindowLayout();
  const insets = useSafeAreaInsets();
  const panelWidth = usePanelWidth();
  const isOpen = tools.mode === 'defence';
  const sheetHeight =
    panelWidth === null
      ? Math.round(height * PORTRAIT_HEIGHT_SHARE)
      : height - insets.top - sizes.header - spacing.md;
  const closeSheet = (): void => setMode('actions');
  return (
    <>
      {isOpen && panelWidth === null && (
        <View
          style={{height: sheetHeight - Math.max(insets.bottom, spacing.xs)}}
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('defence.title')}
        dockedHeight={sheetHeight}
        dockedWidth={
          panelWidth === null
            ? undefined
            : panelWidth + Math.max(0, spacing.sm - insets.right)
        }
        isContentDraggable={false}>
        <DefenceSettingsForm onClose={closeSheet} />
      </Sheet>
    </>
  );
}
