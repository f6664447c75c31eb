import type { ReactElement } from 'react';
import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Section';
import { tipAndGrand, type SplitInput } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';

type Sums = Pick<SplitInput, 'currency' | 'subtotal' | 'tax' | 'tipBasisPoints' | 'tipOnPreTax'>;

/** A receipt's last lines, without those that add nothing. */
export function SplitSums({ split }: { split: Sums }): ReactElement {
  const { t, format } = useLocale();
  const { currency, subtotal, tax, tipBasisPoints } = split;
  const { tip, grand } = tipAndGrand(split);
  return (
    <Card>
      {grand > subtotal && (
        <Fact name={t('split.billTotal')}>
          <Amount money={{ amount: subtotal, currency }} />
        </Fact>
      )}
      {tax > 0 && (
        <Fact name={t('split.tax')}>
          <Amount money={{ amount: tax, currency }} />
        </Fact>
      )}
      {tip > 0 && (
        <Fact name={format.facts(t('split.tip'), format.basisPoints(tipBasisPoints))}>
          <Amount money={{ amount: tip, currency }} testID="split-tip" />
        </Fact>
      )}
      <Fact name={t('split.grandTotal')}>
        <Amount money={{ amount: grand, currency }} variant="total" color="brand" testID="split-grand" />
      </Fact>
    </Card>
  );
}
