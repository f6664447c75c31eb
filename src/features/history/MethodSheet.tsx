import type { ReactElement } from 'react';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/Text';
import { useLocale } from '@/i18n/LocaleProvider';

export function MethodSheet(): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t('onTime.how')}>
      <Text>{t('onTime.method')}</Text>
      <Text>{t('onTime.kindsMethod')}</Text>
      <Text>{t('onTime.streakMethod')}</Text>
    </Sheet>
  );
}
