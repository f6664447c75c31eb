import type { UseQueryResult } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import type { Month } from '@/domain/calendar/day';
import { monthsRange } from '@/domain/history/history';
import type { Payment } from '@/domain/payments/payment';
import { useRead } from './useRead';

/** The payments and skips for a month's due dates, whenever they were made. */
export const usePaymentsDueIn = (month: Month): UseQueryResult<Payment[]> =>
  useRead({
    queryKey: ['paymentsDue', month],
    queryFn: () => repository.listPaymentsDue(monthsRange(month)),
  });
