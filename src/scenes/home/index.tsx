import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {BrandMark} from 'src/components/BrandMark';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {EmptyState} from 'src/components/EmptyState';
import {ErrorState} from 'src/components/ErrorState';
import {LoadingState} from 'src/components/LoadingState';
import {Screen} from 'src/components/Screen';
import {Text} from 'src/components/Text';
import {useLocalization} from 'src/i18n';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import {formatRelativeTime} from 'src/i18n/formatters';
import {styles} from './styles';
import {useHomeViewModel} from './useHomeViewModel';

export function HomeScene(): ReactElement {
  const localization = useLocalization();
  const t = localization.translate;
  const {flows, openFlow, openNewFlow} = useHomeViewModel();
  return (
    <Screen>
      <View style={styles.row}>
        <BrandMark />
        <Text variant="display" style={styles.wordmark}>
          {t('common.appName')}
        </Text>
      </View>
      {flows.status === 'loading' && <LoadingState />}
      {flows.status === 'error' && <ErrorState onRetry={flows.retry} />}
      {flows.status === 'ready' && (
        <FlatList
          data={flows.items}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon="strategy"
              title={t('home.emptyFlows.title')}
              message={t('home.emptyFlows.message')}
            />
          }
          renderItem={({item}) => (
            <Card onPress={() => openFlow(item)} style={styles.row}>
              <CourtThumbnail flow={item} size={88} />
              <View>
                <Text variant="subheading">{item.title}</Text>
                <Text
                  variant="caption"
                  color="textSecondary">{`${formatFlowSummary(t, item)} · ${formatRelativeTime(localization, item.updatedAt)}`}</Text>
              </View>
            </Card>
          )}
        />
      )}
      <Button icon="plus" label={t('home.newFlow')} onPress={openNewFlow} />
    </Screen>
  );
}
