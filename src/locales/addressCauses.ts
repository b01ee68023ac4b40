import { defineStrings } from './defineStrings';
import { failureText, type FailureWords } from './failures';

const causes = {
  noAnswer: 'No answer within 5 seconds. Check the address, your network and your VPN.',
  refused: 'The connection was refused. Check the port, and that the forge is running.',
  unknownHost: 'No host has this name. Check the spelling, and whether it needs your VPN.',
  certificate:
    "This device does not trust the server's certificate. Install its certificate authority first.",
  noNetwork:
    'There is no network, or Local Network is off for this app in Settings. Allow it, then try again.',
  noConnection: 'The connection failed. Check the address and port, your network and your VPN.',
  gateway: 'A proxy answered, but the forge behind it did not.',
  signInProxy: 'A sign-in proxy is in the way. Over https, add the extra header that it asks for.',
  notForge: 'Something answered, but it is not Gitea or Forgejo.',
  hiddenFromBrowser: 'Something answered, but not to a browser. If it is your forge, turn on CORS there.',
  redirect: 'This address redirects to {{location}}',
};

const t = defineStrings('addressCauses', { ...causes, unsupported: 'Not a supported server' });

const unsupported: (keyof typeof causes)[] = ['notForge', 'hiddenFromBrowser', 'signInProxy', 'redirect'];

/** Why an address did not answer like a forge. */
export function describeCause({
  cause,
  location = '',
}: {
  cause: keyof typeof causes;
  location?: string;
}): FailureWords {
  const headline = unsupported.includes(cause) ? t('unsupported') : failureText('offline');
  return { headline, detail: t(cause, { location }) };
}
