import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { changeSetting } from '@/components/commit';
import { CardSlice } from '@/components/list/CardSlice';
import { placeOf } from '@/components/list/place';
import { ChoiceRow } from '@/components/list/SettingRow';
import type { ScreenProps } from '@/components/routes';
import { Body, Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { decimalsOf, hasUnusedDecimals } from '@/domain/money/currency';
import type { Money } from '@/domain/money/money';
import { LANGUAGE_TAGS, LANGUAGES, systemLanguage } from '@/i18n/languages';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useDeviceLocales } from '@/platform/deviceLocale';
import { useSetting } from '@/state/settings';

const CHOICES = ['system', ...LANGUAGE_TAGS] as const;
/** A currency whose decimals nobody uses shows none. */
const sampleIn = (currency: string): Money => ({
  amount: hasUnusedDecimals(currency) ? 1_234_567 * 10 ** decimalsOf(currency) : 123_456_789,
  currency,
});

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t, format } = useLocale();
  const chosen = useSetting('language');
  const ofSystem = systemLanguage(useDeviceLocales().map(({ languageTag }) => languageTag));
  const samples = [
    format.dayWithYear(useToday()),
    format.time(useSetting('reminderTime')),
    format.money(sampleIn(useSetting('currency'))),
  ];

  return (
    <Screen title={t('settings.language')} onBack={navigation.goBack}>
      <Body>
        <View role="radiogroup" accessibilityLabel={t('settings.language')}>
          {CHOICES.map((choice, index) => (
            <CardSlice key={choice} {...placeOf(index, CHOICES.length)}>
              <ChoiceRow
                title={
                  choice === 'system' ? t('settings.systemLanguage') : format.userText(LANGUAGES[choice].name)
                }
                caption={choice === 'system' ? format.userText(LANGUAGES[ofSystem].name) : undefined}
                isChosen={choice === chosen}
                onPress={() => void changeSetting('language', choice)}
                testID={`language-${choice}`}
              />
            </CardSlice>
          ))}
        </View>
        <SectionHeading title={t('settings.formats')} />
        <Card>
          <Text variant="label" testID="format-samples">
            {format.facts(...samples)}
          </Text>
          <Text variant="caption" color="secondary">
            {t('settings.formatsNote')}
          </Text>
        </Card>
      </Body>
    </Screen>
  );
}
