import { useNavigation, type ErrorBoundaryProps } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Compass from 'lucide-react-native/icons/compass';
import { EmptyState, Screen } from '@/components';
import { savedQueries } from '@/queries/client';
import { t } from './strings';

export function CrashedScreen({ retry }: ErrorBoundaryProps) {
  const canLeave = useNavigation().canGoBack();
  function retryAfresh() {
    savedQueries.dropUnshown();
    void retry();
  }

  return (
    <Screen title="" root={!canLeave}>
      <EmptyState
        icon={Bug}
        hue="closed"
        title={t('crashed')}
        detail={t('crashedDetail')}
        action={{ label: t('retry'), onPress: retryAfresh }}
      />
    </Screen>
  );
}

export function UnknownRouteScreen() {
  return (
    <Screen title="">
      <EmptyState icon={Compass} title={t('missing')} detail={t('missingDetail')} />
    </Screen>
  );
}
