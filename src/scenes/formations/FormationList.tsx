import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {ColumnGrid} from 'src/components/ColumnGrid';
import {ErrorState} from 'src/components/ErrorState';
import {IconButton} from 'src/components/IconButton';
import {LoadingState} from 'src/components/LoadingState';
import {SectionTitle} from 'src/components/SectionTitle';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {EmptyFormations} from './EmptyFormations';
import {FormationSummary} from './FormationSummary';
import {styles} from './styles';
import type {FormationsViewModel} from './useFormationsViewModel';

interface Props {
  readonly viewModel: FormationsViewModel;
}

export function FormationList({viewModel}: Props): ReactElement {
  const t = useTranslation();
  const {formations, unsavedFormation, deletion} = viewModel;
  if (viewModel.isLoading) {
    return <LoadingState />;
  }
  if (viewModel.hasError) {
    return <ErrorState onRetry={viewModel.retryLoad} />;
  }
  return (
    <>
      {viewModel.hasNoPositions && (
        <Text
          role="alert"
          variant="labelSmall"
          color="warning"
          isCentered
          style={styles.hint}>
          {t('team.formations.noPositions')}
        </Text>
      )}
      {formations.length === 0 && !unsavedFormation ? (
        <EmptyFormations />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {unsavedFormation && (
            <>
              <SectionTitle title={t('team.formations.source')} />
              <Card isSelected style={styles.unsavedCard}>
                <FormationSummary
                  formation={unsavedFormation}
                  subtitle={t('team.formations.sourceHint')}
                />
                <Button
                  label={t('team.formations.save')}
                  onPress={() => viewModel.setIsNaming(true)}
                />
              </Card>
            </>
          )}
          {formations.length > 0 && (
            <SectionTitle title={t('team.formations.saved')} />
          )}
          <ColumnGrid>
            {formations.map(formation => (
              <Card key={formation.id}>
                <FormationSummary
                  formation={formation}
                  subtitle={t('team.formations.playerCount', {
                    count: formation.positions.length,
                  })}>
                  <IconButton
                    icon="trash-can-outline"
                    label={t('team.formations.deleteLabel', {
                      name: formation.name,
                    })}
                    onPress={() => deletion.requestDeletion(formation)}
                  />
                </FormationSummary>
              </Card>
            ))}
          </ColumnGrid>
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.hint}>
            {t('team.formations.usageHint')}
          </Text>
        </ScrollView>
      )}
    </>
  );
}
