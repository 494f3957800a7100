import {Component, type ReactElement, type ReactNode} from 'react';
import {Button} from 'src/components/Button';
import {ErrorState} from 'src/components/ErrorState';
import {Screen} from 'src/components/Screen';
import {useTranslation} from 'src/i18n';

interface Props {
  /** Omitted on the first scene, which has nothing behind it. */
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

interface State {
  readonly hasError: boolean;
}

function CrashScreen({
  onRetry,
  onBack,
}: Pick<Props, 'onBack'> & {readonly onRetry: () => void}): ReactElement {
  const t = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}>
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </ErrorState>
    </Screen>
  );
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen
        onRetry={() => this.setState({hasError: false})}
        onBack={this.props.onBack}
      />
    ) : (
      this.props.children
    );
  }
}
