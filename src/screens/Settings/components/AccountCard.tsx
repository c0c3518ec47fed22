import type { ReactElement } from 'react';

import type { Account } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { QuotaRow } from '../../../components/QuotaRow';
import { RowGroup } from '../../../components/RowGroup';
import type { ScanQuota } from '../../../rules/quota';
import {
  describePremiumPlan,
  describeRenewal,
} from '../services/subscriptionLabels';

interface AccountCardProps {
  account: Account;
  quota: ScanQuota | null;
  onGetPremium: () => void;
  onManageSubscription: () => void;
}

export function AccountCard({
  account,
  quota,
  onGetPremium,
  onManageSubscription,
}: AccountCardProps): ReactElement {
  const renewal = quota ? null : describeRenewal(account);

  return (
    <RowGroup>
      <ListRow title="E-mail" value={account.email} />
      <ListRow
        title="Plan"
        value={quota ? 'Free' : describePremiumPlan(account)}
      />
      {renewal && <ListRow {...renewal} />}
      {quota && <QuotaRow quota={quota} onGetPremium={onGetPremium} />}
      <ListRow
        tone="primary"
        title="Manage subscription"
        trailingIcon="open-in-new"
        onPress={onManageSubscription}
      />
    </RowGroup>
  );
}
