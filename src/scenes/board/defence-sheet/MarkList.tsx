import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {PieceImage} from 'src/components/Court/PieceGlyph';
import {SectionTitle} from 'src/components/SectionTitle';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {Text} from 'src/components/Text';
import {getAppearance} from 'src/domain/drawing/sprites';
import {getPiece} from 'src/domain/flow/pieces';
import {useTranslation} from 'src/i18n';
import {formatPieceLabel, formatPieceName} from 'src/i18n/flowLabels';
import {styles} from './styles';
import type {DefenceSheetViewModel} from './useDefenceSheetViewModel';

const ICON_RADIUS_PT = 13;
/** No piece id is empty, so the empty string can stand for automatic marking. */
const AUTOMATIC = '';

export function MarkList({
  flow,
  attackers,
  defenderRows,
  setMark,
  unpinDefender,
}: DefenceSheetViewModel): ReactElement {
  const t = useTranslation();
  const getLabel = (id: string): string =>
    id === AUTOMATIC
      ? t('defence.marks.auto')
      : formatPieceName(t, {...getPiece(flow, id), name: null});
  return (
    <>
      <SectionTitle title={t('defence.marks.title')} />
      {defenderRows.map(({defender, assignedAttackerId, isRecorded}) => (
        <View key={defender.id} style={styles.markRow}>
          <PieceImage
            {...getAppearance(defender)}
            name={null}
            pieceRadius={ICON_RADIUS_PT}
            isRotated={false}
          />
          {defender.pinned || isRecorded ? (
            <Text variant="bodySmall" color="textSecondary" style={styles.fill}>
              {t(
                defender.pinned
                  ? 'defence.marks.pinned'
                  : 'defence.marks.recorded',
              )}
            </Text>
          ) : (
            <SegmentedControl
              label={t('defence.marks.label', {
                defender: formatPieceLabel(t, defender),
              })}
              values={[AUTOMATIC, ...attackers.map(({id}) => id)]}
              selectedValue={assignedAttackerId ?? AUTOMATIC}
              getLabel={getLabel}
              onChange={id =>
                setMark(defender.id, id === AUTOMATIC ? null : id)
              }
              style={styles.fill}
            />
          )}
          {defender.pinned && (
            <Chip
              icon="pin-off-outline"
              label={t('defence.marks.unpin')}
              onPress={() => unpinDefender(defender.id)}
            />
          )}
        </View>
      ))}
    </>
  );
}
