import type { ReactElement } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { ICON_DIVIDER_INSET } from '../styles/DocumentDetailScreen.styles';
import { styles } from '../styles/ReminderSheet.styles';
import type { Reminder } from '../viewmodel/useReminder';
import { ReminderForm } from './ReminderForm';

const DISABLED_TEXTS = {
  system: {
    cause: 'Off in system settings',
    action: 'Open Settings',
    icon: 'open-in-new',
  },
  account: {
    cause: 'Notifications are off for all documents',
    action: 'Turn on notifications',
    icon: undefined,
  },
} as const;

interface ReminderSheetProps {
  reminder: Reminder;
  subtitle: string;
}

export function ReminderSheet({
  reminder,
  subtitle,
}: ReminderSheetProps): ReactElement {
  const disabledTexts =
    reminder.disabledBy && DISABLED_TEXTS[reminder.disabledBy];

  return (
    <BottomSheet
      visible={reminder.isSheetVisible}
      onClose={reminder.closeSheet}
      title="Set a reminder"
      subtitle={subtitle}
    >
      {disabledTexts ? (
        <RowGroup dividerInset={ICON_DIVIDER_INSET}>
          <SwitchRow
            icon="bell-off-outline"
            title="Remind me"
            subtitle={disabledTexts.cause}
            subtitleColor="warning"
            value={false}
            onValueChange={reminder.enableNotifications}
            style={styles.switchRow}
          />
          <ListRow
            tone="primary"
            title={disabledTexts.action}
            trailingIcon={disabledTexts.icon}
            onPress={reminder.enableNotifications}
            style={styles.enableRow}
          />
        </RowGroup>
      ) : (
        <ReminderForm reminder={reminder} />
      )}
    </BottomSheet>
  );
}
