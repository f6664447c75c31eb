import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/components/routes';
import { useToday } from '@/platform/clock';
import { useBill } from '@/state/bills';
import { BillEditor } from './BillEditor';
import { openBill } from './billForm';

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>): ReactElement {
  const stored = useBill(route.params.billId);
  const today = useToday();
  // The form stays in sight while its bill is being deleted.
  const [openedWith] = useState(stored);
  const bill = stored ?? openedWith;
  return <BillEditor opened={bill ? openBill(bill, today) : null} />;
}
