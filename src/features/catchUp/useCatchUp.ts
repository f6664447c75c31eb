import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as z from 'zod/mini';
import { commitWithUndo } from '@/components/commit';
import { amountRule } from '@/components/form/rules';
import { showToast } from '@/components/overlay/toast';
import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import { sumOf } from '@/domain/money/rounding';
import { catchUp, reachOf, type CatchUpWay } from '@/domain/payments/catchUp';
import { useLocale } from '@/i18n/LocaleProvider';
import { confirmByTouch } from '@/platform/haptics';
import { changeBills } from '@/state/bills';

/** The real amounts of estimated dates, as typed and as read. */
type AmountsForm = Record<string, string | undefined>;
type RealAmountsByField = Record<string, number>;
export type AmountsControl = Control<AmountsForm, unknown, RealAmountsByField>;

/** A form reads dots and brackets in a name as a path, and an imported id may have them. */
export const amountFieldName = (billId: string, dueDate: Day): string =>
  `${dueDate}_${billId.replace(/\W/g, (mark) => `-${mark.charCodeAt(0)}-`)}`;

export interface CatchUpChoice {
  bill: Bill;
  way: CatchUpWay;
  until: Day;
}

interface CatchUp {
  control: AmountsControl;
  /** An amount has been typed, which leaving would lose. */
  hasTyped: boolean;
  /** One transaction, with one Undo. `onStored` is not called when an amount is missing or the write fails. */
  settle: (choices: readonly CatchUpChoice[], onStored: () => void) => Promise<void>;
}

export function useCatchUp(): CatchUp {
  const locale = useLocale();
  const { t } = locale;
  // Which amounts are needed is known only once the person has chosen.
  const needed = useRef<{ name: string; currency: string }[]>([]);
  const { control, handleSubmit } = useForm<AmountsForm, unknown, RealAmountsByField>({
    resolver: (form, ...rest) => {
      const rules = needed.current.map(
        ({ name, currency }) => [name, z.prefault(amountRule(locale, currency), '')] as const,
      );
      return standardSchemaResolver<AmountsForm, unknown, RealAmountsByField>(
        z.object(Object.fromEntries(rules)),
      )(form, ...rest);
    },
  });

  async function settle(choices: readonly CatchUpChoice[], onStored: () => void): Promise<void> {
    const plans = choices.map(({ bill, way, until }) => {
      const reach = reachOf(bill, way, until);
      const fields = reach.estimates.map((date) => ({
        ...date,
        name: amountFieldName(bill.id, date.dueDate),
      }));
      return { bill, way, until: reach.until, fields };
    });
    needed.current = plans.flatMap(({ fields }) => fields);

    async function store(typed: RealAmountsByField): Promise<void> {
      const rules = plans.map(({ bill, way, until, fields }) => {
        const amounts = Object.fromEntries(fields.map(({ dueDate, name }) => [dueDate, typed[name]]));
        return [bill.id, catchUp(way, until, amounts)] as const;
      });
      const isStored = await commitWithUndo(
        () => changeBills(new Map(rules)),
        (changes) => t('catchUp.done', { count: sumOf(changes.map(({ added }) => added.length)) }),
      );
      if (!isStored) return;
      confirmByTouch();
      onStored();
    }

    // The fields that are wrong may be out of sight.
    await handleSubmit(store, (errors) => {
      const lacking = plans.find(({ fields }) => fields.some(({ name }) => name in errors));
      showToast(t('catchUp.amountsNeeded', { name: lacking?.bill.name }), { isError: true });
    })();
  }

  const hasTyped = useWatch({ control, compute: (form) => Object.values(form).some(Boolean) });
  return { control, hasTyped, settle };
}
