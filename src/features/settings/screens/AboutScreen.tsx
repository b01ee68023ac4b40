import Constants from 'expo-constants';

import { Card, Screen, ScrollBody, Text } from '@/components';

import { t } from '../strings';

export function AboutScreen() {
  return (
    <Screen title={t('about')} hideBars>
      <ScrollBody tight>
        <Card>
          <Text variant="header">{t('appName')}</Text>
          <Text ink="muted">{t('version', { version: Constants.expoConfig?.version ?? '' })}</Text>
        </Card>
        {(['privacy', 'independence'] as const).map((statement) => (
          <Card key={statement}>
            <Text role="heading" variant="title">
              {t(`${statement}Title`)}
            </Text>
            <Text>{t(statement)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
