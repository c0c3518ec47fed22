import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Account, ReminderLeadDays } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { Typography } from '../../../components/Typography';
import { DUE_SOON_DAY_COUNT } from '../../../rules/dueState';
import { styles } from '../styles/SettingsScreen.styles';

const LEAD_TIME_OPTIONS: readonly SegmentOption<ReminderLeadDays>[] = [
  { value: 1, label: '1 day' },
  { value: 3, label: '3 days' },
  { value: 7, label: '7 days' },
];

interface RemindersCardProps {
  account: Account;
  isDenied: boolean;
  onNotificationsChange: (notificationsOn: boolean) => void;
  onLeadDaysChange: (reminderLeadDays: ReminderLeadDays) => void;
  onOpenAppSettings: () => void;
}

export function RemindersCard({
  account,
  isDenied,
  onNotificationsChange,
  onLeadDaysChange,
  onOpenAppSettings,
}: RemindersCardProps): ReactElement {
  return (
    <RowGroup>
      <SwitchRow
        title="Notifications"
        subtitle={isDenied ? 'Off in system settings' : undefined}
        subtitleColor="warning"
        value={account.notificationsOn && !isDenied}
        onValueChange={onNotificationsChange}
      />
      {isDenied && (
        <ListRow
          tone="primary"
          title="Open Settings"
          trailingIcon="open-in-new"
          onPress={onOpenAppSettings}
        />
      )}
      <View style={styles.leadTime}>
        <Typography>Reminder lead time</Typography>
        <SegmentedControl
          label="Reminder lead time"
          options={LEAD_TIME_OPTIONS}
          value={account.reminderLeadDays}
          onChange={onLeadDaysChange}
        />
      </View>
      <ListRow
        title="Due-soon window"
        value={`${DUE_SOON_DAY_COUNT} days, fixed`}
      />
    </RowGroup>
  );
}
