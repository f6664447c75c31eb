import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/MomentField';
import { dayRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import { layout } from '@/design/layout';
import { comingDate } from '@/domain/bills/present';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/day';
import { changesTerms, type BillEdit } from '@/domain/editing/edit';
import { editBill } from '@/domain/editing/editBill';
import { previewOf, type Preview } from '@/domain/editing/preview';
import { dryRun } from '@/domain/ledger/finishWrite';
import type { BillLedger } from '@/domain/ledger/ledger';
import { attempt, Refusal } from '@/domain/ledger/refusal';
import { billOf } from '@/domain/ledger/standing';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useLedger } from '@/state/bills';
import { storeEdit } from '../storeBill';
import { AnswerCard, PreviewLines } from './AnswerCard';
import { previewLines } from './previewLines';

interface EditQuestionProps {
  /** As it was when Save was tapped. */
  opened: BillLedger;
  edit: BillEdit;
  onStored: () => void;
}

/** Shows what an edit would do. Of a new amount, currency or repeat it asks when that starts, with neither answer chosen. */
export function EditQuestion({ opened, edit, onStored }: EditQuestionProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const ledger = useLedger(opened.bill.id) ?? opened;
  const [answer, setAnswer] = useState<'always' | 'later'>();
  const [typedStart, setTypedStart] = useState<string>();
  const previewFor = (one: BillEdit): Preview | Refusal =>
    attempt(() => previewOf(ledger, dryRun(ledger, editBill(one), today), today));

  const start = typedStart === undefined ? undefined : dayRule(locale, () => false).safeParse(typedStart);
  const later = { ...edit, startsLater: true, from: start?.data ?? edit.from };
  const corrected = attempt(() => dryRun(ledger, editBill({ firstDate: edit.firstDate }), today));
  const bill = billOf(corrected instanceof Refusal ? ledger : corrected);
  // A typed next date takes the place of an open one, which may lie before it.
  const [firstChanged] = [edit.nextDate, comingDate(bill, later.from ?? today)?.dueDate]
    .filter(Boolean)
    .sort();
  // With no open date to start from there is one answer left, and the sheet only shows what it does.
  const asks = changesTerms(edit) && comingDate(bill, today) !== undefined;

  const previews = { always: previewFor(edit), later: asks ? previewFor(later) : null };
  const chosen = asks ? answer : 'always';
  const isReady = chosen && !(previews[chosen] instanceof Refusal) && !(chosen === 'later' && start?.error);

  async function confirm(): Promise<void> {
    if (!(await storeEdit(ledger.bill.id, chosen === 'later' ? later : edit))) return;
    closeSheet();
    onStored();
  }

  return (
    <Sheet title={asks ? t('edit.title') : t('edit.previewTitle')}>
      {previews.later ? (
        <View role="radiogroup" style={layout.stack}>
          <AnswerCard
            title={t('edit.mistake')}
            text={t('edit.mistakeText')}
            lines={previewLines(locale, previews.always, edit, today)}
            isChosen={chosen === 'always'}
            onChoose={() => setAnswer('always')}
            testID="edit-as-mistake"
          />
          <AnswerCard
            title={t('edit.fromDate')}
            text={t('edit.fromDateText', { date: format.day(firstChanged ?? today, today) })}
            lines={previewLines(locale, previews.later, edit, today)}
            isChosen={chosen === 'later'}
            onChoose={() => setAnswer('later')}
            testID="edit-from-date"
          >
            {!edit.nextDate && (
              <MomentField
                mode="date"
                label={t('edit.from')}
                value={typedStart ?? firstChanged ?? today}
                onChange={setTypedStart}
                min={FIRST_DAY}
                max={LAST_DAY}
                error={start?.error?.issues[0]?.message}
                testID="edit-start"
              />
            )}
          </AnswerCard>
        </View>
      ) : (
        <PreviewLines lines={previewLines(locale, previews.always, edit, today)} />
      )}
      <Button title={t('common.save')} onPress={confirm} disabled={!isReady} testID="edit-confirm" />
    </Sheet>
  );
}
