import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/components/routes';
import { findBill } from '@/state/bills';
import { BillEditor } from './BillEditor';

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>): ReactElement {
  const { billId } = route.params;
  // Taken once for this visit: the form must not change under the person's fingers, nor vanish as its bill is deleted.
  const [bill] = useState(() => (billId === undefined ? undefined : findBill(billId)));
  return <BillEditor bill={bill ?? null} />;
}
