import type {ReactElement, ReactNode} from 'react';
import {Card} from 'src/components/Card';
import {SectionTitle} from 'src/components/SectionTitle';
import {styles} from './styles';

interface Props {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsPanel({title, children}: Props): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      <Card style={styles.panel}>{children}</Card>
    </>
  );
}
