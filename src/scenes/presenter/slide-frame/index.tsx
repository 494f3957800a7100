import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {IconButton} from 'src/components/IconButton';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useIsCompact} from 'src/scenes/presenter/useIsCompact';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {NoteProgress} from './NoteProgress';
import {OutlineSheet} from './OutlineSheet';
import {SlideCaption} from './SlideCaption';
import {SlideControls, type SlideControlsProps} from './SlideControls';
import {styles} from './styles';

interface Props extends SlideControlsProps {
  /** The court, or the card that replaces it. */
  readonly children: ReactNode;
}

export function SlideFrame({children, ...controlsProps}: Props): ReactElement {
  const {entry, viewModel, playback} = controlsProps;
  const t = useTranslation();
  const navigation = useAppNavigation();
  const {isLandscape} = useWindowLayout();
  const isCompact = useIsCompact();
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);

  useEffect(
    () => navigation.addListener('blur', playback.pause),
    [navigation, playback.pause],
  );
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(entry.displayTitle),
    [entry.displayTitle],
  );

  function openOutline(): void {
    playback.pause();
    setIsOutlineOpen(true);
  }

  const exitButton = (
    <IconButton
      icon="close"
      label={t('notes.presenter.exit')}
      onPress={viewModel.goBack}
    />
  );

  return (
    <>
      {!isCompact && (
        <View style={styles.row}>
          <NoteProgress entry={entry} viewModel={viewModel} />
          {exitButton}
        </View>
      )}
      {children}
      <View style={isLandscape && styles.row}>
        <View style={isLandscape && styles.captionColumn}>
          <SlideCaption
            entry={entry}
            entryCount={viewModel.entries.length}
            onPress={openOutline}
          />
        </View>
        <View
          style={
            isLandscape &&
            (isCompact ? styles.compactControlsColumn : styles.controlsColumn)
          }>
          <SlideControls {...controlsProps} />
        </View>
        {isCompact && exitButton}
      </View>
      <OutlineSheet
        isOpen={isOutlineOpen}
        entry={entry}
        viewModel={viewModel}
        onClose={() => setIsOutlineOpen(false)}
      />
    </>
  );
}
