import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Body, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useLocale } from '@/i18n/LocaleProvider';
import { hideSplash } from '@/platform/shell';

/** Most upgrades are over sooner, and a bar would only flicker. */
const PATIENCE_MS = 600;

export function UpgradeScreen({ fraction }: { fraction: number }): ReactElement | null {
  const { t } = useLocale();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setSlow(true);
      hideSplash();
    }, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return (
    <Screen title={t('app.name')}>
      <Body testID="upgrading">
        <View style={layout.stack}>
          <Text role="heading" variant="emphasis">
            {t('open.upgrading')}
          </Text>
          <ProgressBar fraction={fraction} label={t('open.upgrading')} />
        </View>
      </Body>
    </Screen>
  );
}
