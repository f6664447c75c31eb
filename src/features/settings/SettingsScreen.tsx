import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { changeSetting } from '@/components/commit';
import { Later } from '@/components/Later';
import { Divider } from '@/components/list/CardSlice';
import { SettingRow } from '@/components/list/SettingRow';
import { CurrencySheet } from '@/components/overlay/CurrencySheet';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { openSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import type { ScreenProps } from '@/components/routes';
import { Body, Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { THEME_CHOICES } from '@/domain/settings/settings';
import { LANGUAGES } from '@/i18n/languages';
import { useLocale } from '@/i18n/LocaleProvider';
import { copyErrorReport } from '@/platform/errorReport';
import { useSetting } from '@/state/settings';
import { DataSettings } from './DataSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t, format, language } = useLocale();
  const theme = useSetting('theme');
  const currency = useSetting('currency');

  function chooseTheme(): void {
    const options = THEME_CHOICES.map((value) => ({ value, title: t(`theme.${value}`) }));
    openSheet(
      <OptionSheet
        title={t('settings.theme')}
        options={options}
        chosen={theme}
        onChoose={(value) => void changeSetting('theme', value)}
      />,
    );
  }

  async function copyDetails(): Promise<void> {
    if (await copyErrorReport()) showToast(t('details.copied'));
    else showToast(t('details.notCopied'), { isError: true });
  }

  return (
    <Screen title={t('tab.settings')}>
      <Body>
        <SectionHeading title={t('settings.general')} isFirst />
        <Card flush>
          <SettingRow
            icon="language"
            title={t('settings.language')}
            caption={LANGUAGES[language].name}
            onPress={() => navigation.navigate('Language')}
            testID="open-language"
          />
          <Divider />
          <SettingRow
            icon="brightness-6"
            title={t('settings.theme')}
            caption={t(`theme.${theme}`)}
            onPress={chooseTheme}
            testID="open-theme"
          />
          <Divider />
          <SettingRow
            icon="payments"
            title={t('settings.currency')}
            caption={format.facts(currency, format.currencyName(currency))}
            onPress={() =>
              openSheet(
                <CurrencySheet chosen={currency} onChoose={(code) => void changeSetting('currency', code)} />,
              )
            }
            testID="open-currency"
          />
        </Card>

        <SectionHeading title={t('reminders.title')} />
        <ReminderSettings />

        <Later>
          <SectionHeading title={t('settings.data')} />
          <DataSettings />

          <SectionHeading title={t('details.heading')} />
          <Card flush>
            <SettingRow
              icon="content-copy"
              title={t('details.copy')}
              caption={t('details.caption')}
              onPress={() => void copyDetails()}
              testID="copy-details"
            />
          </Card>
        </Later>
      </Body>
    </Screen>
  );
}
