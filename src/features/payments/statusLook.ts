import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/Pill';
import type { PaymentStatus } from '@/domain/payments/payment';

export const STATUS_LOOKS: Record<PaymentStatus, { tone: Tone; icon: IconName }> = {
  onTime: { tone: 'brand', icon: 'check' },
  late: { tone: 'danger', icon: 'priority-high' },
  partial: { tone: 'due', icon: 'timelapse' },
  skipped: { tone: 'secondary', icon: 'remove' },
};
