import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {Icon} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {OWN_GOAL_CENTER} from 'src/domain/court/court';
import {isPositionVisible} from 'src/domain/court/layout';
import {CourtDock, CourtHint} from 'src/scenes/board/stage/CourtDock';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {TouchLayer} from 'src/scenes/board/touch-layer';
import {styles} from './styles';
import {useActionsViewModel} from './useActionsViewModel';

const MIN_WIDTH_FOR_CHIPS = 340;

export function ActionsOverlay(): ReactElement {
  const {layout} = useStage();
  const {touchHandlers, buttons, hint} = useActionsViewModel();
  // A row of buttons would cover a touchline or the lower goal, so there they stack at the edge.
  const isOwnGoalVisible = isPositionVisible(layout, OWN_GOAL_CENTER);
  const isStacked = layout.isRotated ? !isOwnGoalVisible : isOwnGoalVisible;
  const isCompact =
    isStacked || buttons.length > 2 || layout.width < MIN_WIDTH_FOR_CHIPS;
  return (
    <>
      <TouchLayer {...touchHandlers} />
      <CourtDock>
        <View
          style={[
            styles.buttons,
            isStacked ? styles.buttonColumn : styles.buttonRow,
            layout.isRotated && styles.leadingButtons,
          ]}>
          {buttons.map(button =>
            isCompact ? (
              <Touchable
                key={button.icon}
                onPress={button.onPress}
                style={[
                  styles.compactButton,
                  isStacked && styles.stackedButton,
                ]}>
                <Icon name={button.icon} size={18} color="gold" />
                <Text variant="micro" isCentered>
                  {button.label}
                </Text>
              </Touchable>
            ) : (
              <Chip
                key={button.icon}
                variant="overlay"
                iconColor="gold"
                {...button}
              />
            ),
          )}
        </View>
        {hint && (
          <CourtHint text={hint.text}>
            <IconButton
              variant="overlay"
              icon={hint.icon}
              label={hint.label}
              onPress={hint.onPress}
            />
          </CourtHint>
        )}
      </CourtDock>
    </>
  );
}
