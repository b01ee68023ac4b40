import { useLocalSearchParams } from 'expo-router';

import { EditAddressScreen } from '@/features/setup';

export default function AddressRoute() {
  const { endpoint } = useLocalSearchParams();
  return <EditAddressScreen endpoint={endpoint === 'fallback' ? 'fallback' : 'primary'} />;
}
