import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/overlay/toast';
import { copyAndSay } from '@/components/shareOrCopy';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bills/bill';
import { useLocale } from '@/i18n/LocaleProvider';
import { openLink } from '@/platform/links';

/** Only a whole https address is a link. Anything else that was typed stays text. */
const LINK = /^https:\/\/[^\s/@]+(\/\S*)?$/i;

/** Where the bill is paid: an account number, a reference or a link. */
export function PayTo({ bill: { payTo } }: { bill: Bill }): ReactElement | null {
  const { t, format } = useLocale();
  if (payTo === '') return null;
  const copy = (): Promise<void> =>
    copyAndSay(payTo, { copied: t('payTo.copied'), failed: t('payTo.copyFailed') });
  const open = (): Promise<void> =>
    openLink(payTo).catch(() => showToast(t('payTo.openFailed'), { isError: true }));
  return (
    <View style={layout.tightRow} testID="pay-to">
      <View accessible style={layout.fill}>
        <Text variant="caption" color="secondary">
          {t('payTo.title')}
        </Text>
        <Text selectable>{format.userText(payTo)}</Text>
      </View>
      {LINK.test(payTo) && (
        <IconButton
          icon="language"
          color="brand"
          label={t('payTo.open')}
          onPress={open}
          testID="pay-to-open"
        />
      )}
      <IconButton
        icon="content-copy"
        color="brand"
        label={t('payTo.copy')}
        onPress={copy}
        testID="pay-to-copy"
      />
    </View>
  );
}
