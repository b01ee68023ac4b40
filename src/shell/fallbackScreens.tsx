import { useNavigation, type ErrorBoundaryProps } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Compass from 'lucide-react-native/icons/compass';
import { EmptyState, Screen } from '@/components';
import { t } from './strings';

export function CrashedScreen({ retry }: ErrorBoundaryProps) {
  const canLeave = useNavigation().canGoBack();
  return (
    <Screen title="" root={!canLeave}>
      <EmptyState
        icon={Bug}
        hue="closed"
        title={t('crashed')}
        detail={t('crashedDetail')}
        action={{ label: t('retry'), onPress: retry }}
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
