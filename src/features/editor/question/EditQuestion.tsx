import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/MomentField';
import { dayRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import { useSingleFlight } from '@/components/useSingleFlight';
import { layout } from '@/design/layout';
import { LAST_DAY, FIRST_DAY, type Day } from '@/domain/calendar/day';
import { changeStart } from '@/domain/editing/changeFromDate';
import { changesDates, type BillEdit } from '@/domain/editing/edit';
import type { Answer } from '@/domain/editing/editBill';
import { choicesOf } from '@/domain/editing/fixMistake';
import { previewEdit } from '@/domain/editing/preview';
import type { BillLedger } from '@/domain/ledger/ledger';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useLedger } from '@/state/billEdits';
import { storeEdit } from '../storeBill';
import { AnswerCard } from './AnswerCard';
import { EarlierDateChips } from './EarlierDateChips';

/** A date that the person may overrule. `day` is undefined until they do, and while what they typed is wrong. */
function useChosenDay(min: Day): {
  day?: Day;
  text?: string;
  field: { mode: 'date'; min: Day; max: Day; error?: string; onChange: (text: string) => void };
} {
  const locale = useLocale();
  const [text, onChange] = useState<string>();
  const tooEarly = (day: Day): string | false =>
    day < min && locale.t('problem.dateFrom', { date: locale.format.dayWithYear(min) });
  const reading = text === undefined ? undefined : dayRule(locale, tooEarly).safeParse(text);
  return {
    day: reading?.data,
    text,
    field: { mode: 'date', min, max: LAST_DAY, error: reading?.error?.issues[0]?.message, onChange },
  };
}

interface EditQuestionProps {
  /** As it was when Save was tapped. */
  opened: BillLedger;
  edit: BillEdit;
  onStored: () => void;
}

/** Asks whether an edit corrects the past or starts from a date. Neither is chosen beforehand. */
export function EditQuestion({ opened, edit, onStored }: EditQuestionProps): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const ledger = useLedger(opened.bill.id) ?? opened;
  const [isBusy, run] = useSingleFlight();
  const [chosen, setChosen] = useState<'mistake' | 'fromDate'>();
  const [reach, setReach] = useState<Day | null>();

  const { earlierDates, reachBackTo, earliestFirstDate } = choicesOf(ledger, edit, reach, today);
  const first = useChosenDay(earliestFirstDate);
  const mistake: Answer = { kind: 'mistake', firstDate: first.day, reachBackTo };
  const corrected = previewEdit(ledger, edit, mistake, today);

  const asked = useChosenDay(FIRST_DAY);
  const from = changeStart(ledger, edit, today, asked.day);
  const fromDate: Answer = { kind: 'fromDate', from: asked.day };
  const changed = from === null ? null : previewEdit(ledger, edit, fromDate, today);

  // With no open date to change from, one answer is left, and the sheet only shows what it does.
  const kind = from === null ? 'mistake' : chosen;
  const isReady =
    kind === 'mistake' ? corrected && !first.field.error : kind && changed && !asked.field.error;

  async function confirm(): Promise<void> {
    if (!(await storeEdit(ledger.bill.id, edit, kind === 'mistake' ? mistake : fromDate))) return;
    closeSheet();
    onStored();
  }

  return (
    <Sheet title={t('edit.title')} isLocked={isBusy}>
      <View role="radiogroup" style={layout.stack}>
        <AnswerCard
          title={t('edit.mistake')}
          text={t('edit.mistakeText')}
          preview={corrected}
          isChosen={kind === 'mistake'}
          onChoose={() => setChosen('mistake')}
          testID="edit-as-mistake"
        >
          {(changesDates(edit) || earlierDates.length > 0) && (
            <>
              {earlierDates.length > 0 && (
                <EarlierDateChips dates={earlierDates} reachBackTo={reachBackTo} onChange={setReach} />
              )}
              {changesDates(edit) && (
                <MomentField
                  {...first.field}
                  label={t('field.firstDueDate')}
                  value={first.text ?? corrected?.startsOn ?? today}
                  testID="edit-first-date"
                />
              )}
            </>
          )}
        </AnswerCard>
        {from !== null && (
          <AnswerCard
            title={t('edit.fromDate')}
            text={t('edit.fromDateText', { date: format.day(from, today) })}
            preview={changed}
            isChosen={kind === 'fromDate'}
            onChoose={() => setChosen('fromDate')}
            testID="edit-from-date"
          >
            <MomentField
              {...asked.field}
              label={t('edit.from')}
              value={asked.text ?? from}
              testID="edit-start"
            />
          </AnswerCard>
        )}
      </View>
      <Button
        title={t('common.save')}
        onPress={() => run(confirm)}
        disabled={!isReady}
        busy={isBusy}
        testID="edit-confirm"
      />
    </Sheet>
  );
}
