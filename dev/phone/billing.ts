import { DevSettings } from 'react-native';

import { BILLING_OUTCOMES, FakeBilling, type BillingOutcome } from '../billing/FakeBilling';

let selectedOutcome: BillingOutcome = 'purchased';

for (const [label, outcome] of Object.entries(BILLING_OUTCOMES)) {
  DevSettings.addMenuItem(`Store: ${label}`, () => {
    selectedOutcome = outcome;
  });
}

/** The developer menu selects what the next purchase does. */
export function createPhoneBilling(accountId: string): FakeBilling {
  return new FakeBilling(accountId, () => selectedOutcome);
}
