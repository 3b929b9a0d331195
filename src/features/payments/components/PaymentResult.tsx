import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Checkout } from '@/core/api/types';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { formatRupees } from '@/shared/formatting/numbers';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { type ColorToken, spacingScale } from '@/shared/theme';

import type { PaymentStep } from '../paymentStep';

type ResultStep = Exclude<PaymentStep, 'due' | 'transfer'>;

const APPEARANCES: Record<ResultStep, { icon: LucideIcon; color: ColorToken }> = {
  checkout: { icon: ExternalLink, color: 'accent' },
  checking: { icon: Hourglass, color: 'accent' },
  verifying: { icon: Hourglass, color: 'accent' },
  failed: { icon: CircleX, color: 'danger' },
  unavailable: { icon: Wallet, color: 'warning' },
  paid: { icon: CircleCheck, color: 'success' },
  expired: { icon: TimerOff, color: 'warning' },
  inactive: { icon: Ban, color: 'secondaryText' },
};

type Props = { step: ResultStep; checkout: Checkout; supportContact: string | undefined };

export function PaymentResult({ step, checkout, supportContact = '' }: Props): ReactElement {
  const { t } = useTranslation();
  const { entry } = checkout;
  const title = t(`payments.titles.${step}`);
  const message = t(`payments.messages.${getMessageKey(step, checkout)}`, {
    amount: formatRupees(entry.feePaise),
    clubName: entry.clubName,
    supportContact,
  });

  // A result can arrive without any action of the user.
  useAnnouncement(title);

  return (
    <View style={styles.result}>
      <EmptyListMessage {...APPEARANCES[step]} title={title} message={message} />
    </View>
  );
}

/** For an entry that can no longer be paid, the message states whether the payment is refunded. */
function getMessageKey(
  step: ResultStep,
  { entry, payment }: Checkout,
):
  | ResultStep
  | 'confirmed'
  | 'unsettled'
  | 'checkingInactive'
  | 'verifyingInactive'
  | 'refundDue'
  | 'refunded' {
  if (step === 'paid' && entry.status === 'confirmed') return 'confirmed';
  if (step === 'verifying' && entry.status !== 'pending_payment') return 'verifyingInactive';
  if (step !== 'expired' && step !== 'inactive') return step;
  if (entry.refundStatus) return entry.refundStatus === 'due' ? 'refundDue' : 'refunded';
  if (entry.paymentState === 'checking') return 'checkingInactive';
  return payment?.status === 'created' ? 'unsettled' : step;
}

const styles = StyleSheet.create({
  // Stops the message from growing and cancels its bottom padding, so that the summary follows it directly.
  result: { marginBottom: -spacingScale.xxl },
});
