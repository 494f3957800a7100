import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from 'src/components/Screen';
import {styles} from './styles';
import {usePanelWidth} from './usePanelWidth';

interface Props {
  readonly header: ReactNode;
  readonly stage: ReactNode;
  /** The controls: below the court in portrait, and beside it in landscape. */
  readonly children: ReactNode;
}

export function BoardFrame({header, stage, children}: Props): ReactElement {
  const panelWidth = usePanelWidth();
  const isLandscape = panelWidth !== null;
  return (
    <Screen style={isLandscape && styles.landscape}>
      {!isLandscape && header}
      {stage}
      <View style={[styles.panel, {width: panelWidth}]}>
        {isLandscape && header}
        {children}
      </View>
    </Screen>
  );
}
