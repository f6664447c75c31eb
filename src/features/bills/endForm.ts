// How a bill ends, as the editor and Restart both ask it.
import * as z from 'zod/mini';
import { countRule, dayRule } from '@/components/form/rules';
import type { Bill } from '@/domain/bills/bill';
import { MAX_INSTALMENTS } from '@/domain/bills/timeline';
import { addMonths, earlierOf, LAST_DAY, type Day } from '@/domain/calendar/day';
import { parseWholeNumber } from '@/domain/text/digits';
import type { Locale } from '@/i18n/locale';

export const END_CHOICES = ['never', 'date', 'count'] as const;

export interface EndForm {
  /** Empty until the person chooses. */
  end: (typeof END_CHOICES)[number] | '';
  endsOn: string;
  instalments: string;
}

export type End = Pick<Bill, 'endsOn' | 'instalments'>;

export const NO_END: End = { endsOn: null, instalments: null };

export const endFormOf = ({ endsOn, instalments }: End, { format }: Locale): EndForm => ({
  end: endsOn ? 'date' : instalments ? 'count' : 'never',
  endsOn: endsOn ?? '',
  instalments: instalments ? format.number(instalments) : '',
});

export const endRules = (
  { end }: EndForm,
  locale: Locale,
  maxInstalments = MAX_INSTALMENTS,
): Partial<Record<keyof EndForm, z.ZodMiniType>> => ({
  ...(end === '' && { end: z.never(locale.t('problem.chooseEnd')) }),
  ...(end === 'date' && { endsOn: dayRule(locale, () => false) }),
  ...(end === 'count' && { instalments: countRule(locale, maxInstalments) }),
});

/** For a form that has passed `endRules`. */
export const endIn = ({ end, endsOn, instalments }: EndForm): End => ({
  endsOn: end === 'date' ? endsOn : null,
  instalments: end === 'count' ? parseWholeNumber(instalments) : null,
});

/** A phone's picker cannot open on no date, so a last day starts as this. */
export const suggestedLastDay = (dueDate: Day): Day => earlierOf(addMonths(dueDate, 12), LAST_DAY);
