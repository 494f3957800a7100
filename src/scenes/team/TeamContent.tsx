import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from 'src/components/Button';
import {ColumnGrid} from 'src/components/ColumnGrid';
import {EmptyState} from 'src/components/EmptyState';
import {ErrorState} from 'src/components/ErrorState';
import {LoadingState} from 'src/components/LoadingState';
import {SectionTitle} from 'src/components/SectionTitle';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {MemberRow} from './MemberRow';
import {styles} from './styles';
import {TeamCard} from './TeamCard';
import type {TeamViewModel} from './useTeamViewModel';

interface Props {
  readonly viewModel: TeamViewModel;
}

export function TeamContent({viewModel}: Props): ReactElement {
  const t = useTranslation();
  const {isLandscape} = useWindowLayout();
  const {name, members, openSheet} = viewModel;
  if (viewModel.isLoading) {
    return <LoadingState />;
  }
  if (viewModel.hasError) {
    return <ErrorState onRetry={viewModel.retryLoad} />;
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <TeamCard
          name={name}
          memberCount={members.length}
          onPress={() => openSheet({type: 'name'})}
        />
        {members.length === 0 ? (
          <EmptyState
            icon="tshirt-crew"
            title={t('team.empty.title')}
            message={t('team.empty.message')}
          />
        ) : (
          <>
            <SectionTitle title={t('team.members')} />
            <ColumnGrid>
              {members.map(member => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onEdit={() => openSheet({type: 'member', member})}
                  onDelete={() => viewModel.deletion.requestDeletion(member)}
                />
              ))}
            </ColumnGrid>
            <Text
              variant="caption"
              color="textSecondary"
              isCentered
              style={styles.hint}>
              {t('team.assignHint')}
            </Text>
          </>
        )}
      </ScrollView>
      <View style={isLandscape && styles.buttonRow}>
        <Button
          icon="plus"
          label={t('team.addMember')}
          onPress={() => openSheet({type: 'member', member: null})}
          style={isLandscape && styles.fill}
        />
        <Button
          variant={isLandscape ? 'secondary' : 'plain'}
          icon="clipboard-text-outline"
          label={t('team.squad.title')}
          onPress={() => openSheet({type: 'squad'})}
          style={isLandscape && styles.fill}
        />
      </View>
    </>
  );
}
