import { router } from 'expo-router';

import { ask, FormBody, goBack, Screen } from '@/components';
import { activeUrl } from '@/connection/addresses';
import { checkNewToken, isCurrentUser, replaceToken, type CheckedToken } from '@/connection/signIn';
import { useServer } from '@/queries/useAccount';
import { currentServer } from '@/stores/server';

import { TokenForm } from '../components/TokenForm';
import { t } from '../strings';

async function save(checked: CheckedToken): Promise<void> {
  if (isCurrentUser(checked)) return replaceToken(checked).then(goBack);
  const confirmed = await ask({
    title: t('otherUserTitle', { login: checked.account.user.login }),
    message: t('otherUserMessage', { current: currentServer().user.login }),
    choices: [{ value: 'switch', label: t('otherUserConfirm'), kind: 'destructive' }],
  });
  if (!confirmed) return;
  await replaceToken(checked);
  router.dismissTo('/');
}

export function ReenterTokenScreen() {
  const login = useServer()?.user.login;
  return (
    <Screen title={t('reenterTitle')} subtitle={login} hideBars>
      <FormBody>
        <TokenForm forgeUrl={activeUrl('')} check={checkNewToken} save={save} />
      </FormBody>
    </Screen>
  );
}
