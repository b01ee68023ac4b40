import { isReadOnly, SCOPES } from '@/domain/scopes';
import type { Server } from '@/domain/server';
import { accountText } from '@/locales/account';

import { Avatar } from './Avatar';
import { Card } from './Card';
import { Pill } from './pills';
import { Text } from './Text';

interface Props {
  account: Pick<Server, 'user' | 'access' | 'serverVersion'>;
  /** Where the avatar is, before any server is saved. */
  base?: string;
}

/** Who a token signs in as, and what it may change. */
export function AccountCard({ account: { user, access, serverVersion }, base }: Props) {
  const readOnly = isReadOnly(access);
  const scopes = SCOPES.filter((scope) => !access[scope]).join(', ');
  return (
    <Card leading={<Avatar person={user} base={base} size={44} />}>
      <Text variant="title">{user.login}</Text>
      <Text ink="muted">{accountText('version', { version: serverVersion })}</Text>
      <Pill text={accountText(readOnly ? 'readOnly' : 'readWrite')} hue={readOnly ? 'warning' : 'open'} />
      {!readOnly && scopes ? <Text ink="muted">{accountText('cannotWrite', { scopes })}</Text> : null}
    </Card>
  );
}
