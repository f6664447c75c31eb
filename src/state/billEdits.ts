import { useQuery } from '@tanstack/react-query';
import type { BillLedger } from '@/domain/ledger/ledger';
import { readLedger } from './bills';

/** A bill with its payments, read again after every write so that a preview never goes stale. Null without an id. */
export const useLedger = (id: string | null): BillLedger | null =>
  useQuery({
    queryKey: ['editedLedger', id],
    queryFn: () => (id === null ? null : readLedger(id)),
    enabled: id !== null,
  }).data ?? null;
