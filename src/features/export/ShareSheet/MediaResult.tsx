import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Image, View} from 'react-native';
import {Button} from 'src/components/Button';
import {Icon} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import type {ExportedMedia} from 'src/features/export/types';
import {useLocalization, useTranslation, type Localization} from 'src/i18n';
import {formatSeconds} from 'src/i18n/formatters';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {SheetHeading} from './SheetHeading';
import {styles} from './styles';
import {useMediaActions, type SaveStatus} from './useMediaActions';

/** The preview's greatest height, as a share of the window's. It leaves the buttons in view. */
const PREVIEW_HEIGHT_SHARES = {stacked: 0.44, sideBySide: 0.58};

function formatDetails(
  localization: Localization,
  {paths, durationMs}: ExportedMedia,
): string {
  if (durationMs !== undefined) {
    return `MP4 · ${formatSeconds(localization, durationMs)}`;
  }
  return paths.length > 1
    ? `PNG · ${localization.translate('sharing.pageCount', {count: paths.length})}`
    : 'PNG';
}

function SaveControl({
  status,
  onSave,
}: {
  readonly status: SaveStatus;
  readonly onSave: () => void;
}): ReactElement {
  const t = useTranslation();
  if (status === 'denied') {
    return (
      <Text role="alert" variant="caption" color="textSecondary" isCentered>
        {t('sharing.photosDenied')}
      </Text>
    );
  }
  if (status === 'saved') {
    return (
      <View role="alert" style={styles.savedLabel}>
        <Icon name="check-circle-outline" color="gold" />
        <Text variant="subheading" color="gold">
          {t('sharing.savedToPhotos')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      label={t('sharing.saveToPhotos')}
      isLoading={status === 'saving'}
      onPress={onSave}
    />
  );
}

interface Props {
  readonly media: ExportedMedia;
  readonly onBack: () => void;
}

export function MediaResult({media, onBack}: Props): ReactElement {
  const localization = useLocalization();
  const t = localization.translate;
  const {height, isLandscape, isTablet} = useWindowLayout();
  const {saveStatus, shareMedia, saveMedia} = useMediaActions(media);
  const {format, preview} = media;
  const title = t(`sharing.formats.${format}.ready`);
  const arrangement = isLandscape && !isTablet ? 'sideBySide' : 'stacked';
  const columnStyle = arrangement === 'sideBySide' && styles.fill;
  const [columnSize, handleColumnLayout] = useMeasuredSize();
  const maxHeight = height * PREVIEW_HEIGHT_SHARES[arrangement];
  const scale = Math.min(
    maxHeight / preview.height,
    (columnSize?.width ?? maxHeight) / preview.width,
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <SheetHeading
        leading={
          <IconButton
            variant="control"
            icon="chevron-left"
            label={t('sharing.otherFormats')}
            onPress={onBack}
          />
        }
        title={title}
        subtitle={formatDetails(localization, media)}
      />
      <View style={[styles.result, arrangement === 'sideBySide' && styles.row]}>
        <View onLayout={handleColumnLayout} style={columnStyle}>
          <Image
            accessible
            aria-label={t('sharing.preview')}
            source={{uri: `data:image/png;base64,${preview.pngBase64}`}}
            resizeMethod="resize"
            style={[
              styles.preview,
              {width: preview.width * scale, height: preview.height * scale},
            ]}
          />
        </View>
        <View style={[styles.buttons, columnStyle]}>
          <Button
            icon="share-variant"
            label={t('common.share')}
            onPress={shareMedia}
          />
          <SaveControl status={saveStatus} onSave={saveMedia} />
        </View>
      </View>
    </>
  );
}
