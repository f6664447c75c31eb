import PluralRules from 'intl-pluralrules/plural-rules';
import { memoize } from '@/domain/shared/memoize';

/** The polyfill formats each count that it is asked about, and i18next asks at least once for every sentence. */
class RememberingPluralRules extends PluralRules {
  private readonly formOf = memoize((count: number) => super.select(count));

  override select(count: number): Intl.LDMLPluralRule {
    return this.formOf(count);
  }
}

// Hermes has no PluralRules, and without them i18next would silently use English plurals everywhere.
if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules: RememberingPluralRules });
