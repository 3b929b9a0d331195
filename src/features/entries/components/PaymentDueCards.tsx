import type { ReactElement } from 'react';

export function PaymentDueCards(): ReactElement | null {
  return null;
}
