import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import type { EditFieldsViewModel } from '../viewmodel/useEditFieldsViewModel';

export function FormNotices({
  viewModel,
}: {
  viewModel: EditFieldsViewModel;
}): ReactElement {
  const { areValuesWithheld, isUnverified, installmentLabel } = viewModel;

  return (
    <>
      {areValuesWithheld && (
        <Banner
          tone="info"
          icon="shield-alert-outline"
          title="The date and amount are hidden"
          message="This may be a scam. You can edit them once you have removed the warning and your phone has synced."
        />
      )}
      {isUnverified && (
        <Banner
          tone="warning"
          title="Compare with your letter"
          message="Saving confirms the date and amount. On the letter, 年 is year, 月 month, 日 day and 円 yen. The year 令和9 is 2027."
        />
      )}
      {installmentLabel !== null && (
        <Banner
          tone="info"
          title={installmentLabel}
          message="A new date or amount changes this instalment only."
        />
      )}
    </>
  );
}
