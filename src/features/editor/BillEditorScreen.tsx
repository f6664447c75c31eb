import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/components/routes';
import { today } from '@/platform/clock';
import { findBill } from '@/state/bills';
import { BillEditor } from './BillEditor';
import { openBill } from './billForm';

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>): ReactElement {
  const { billId } = route.params;
  // Taken once for this visit: the form must not change under the person's fingers, nor vanish as its bill is deleted.
  const [opened] = useState(() => {
    const bill = billId === undefined ? undefined : findBill(billId);
    return bill ? openBill(bill, today()) : null;
  });
  return <BillEditor opened={opened} />;
}
