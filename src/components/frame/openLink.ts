import { type Href, router } from 'expo-router';
import { Linking } from 'react-native';
import { activeUrl, knownBases } from '@/connection/addresses';
import { destinationOf } from '@/domain/forgeLink';
import { routeTo } from '@/domain/target';

/** Opens a link from anyone's text: this forge's in the app, and web and mail links outside it. */
export function openLink(href: string): void {
  const destination = destinationOf(href, knownBases());
  if (destination?.type === 'screen') router.push(routeTo(destination.target) as Href);
  else if (destination) {
    void Linking.openURL(destination.type === 'forge' ? activeUrl(destination.path) : destination.url);
  }
}
