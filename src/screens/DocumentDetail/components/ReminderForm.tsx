import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Radio } from '../../../components/Radio';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { Emphasis, Typography } from '../../../components/Typography';
import { CONTROL_DIVIDER_INSET } from '../styles/CheckRow.styles';
import { styles } from '../styles/ReminderSheet.styles';
import type { Reminder } from '../viewmodel/useReminder';

function renderSchedule({ draft, draftDates }: Reminder): ReactNode {
  const [firstDate, secondDate] = draftDates;
  if (!draft.isOn) {
    return 'We will not remind you about this document.';
  }
  return (
    <>
      We will remind you at 09:00 Japan time on <Emphasis>{firstDate}</Emphasis>
      {secondDate !== undefined && (
        <>
          , and again on <Emphasis>{secondDate}</Emphasis>
        </>
      )}
      .
    </>
  );
}

export function ReminderForm({
  reminder,
}: {
  reminder: Reminder;
}): ReactElement {
  const { draft, changeDraft } = reminder;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          title="Remind me"
          value={draft.isOn}
          onValueChange={isOn => changeDraft({ isOn })}
          style={styles.switchRow}
        />
      </RowGroup>
      <SectionHeader title="Reminder lead time" detail="For all documents" />
      <View role="radiogroup" aria-label="Reminder lead time">
        <RowGroup dividerInset={CONTROL_DIVIDER_INSET}>
          {reminder.leadTimeOptions.map(({ leadDays, label, dateLabel }) => {
            const isSelected = leadDays === draft.leadDays;
            const weight = isSelected ? 'semibold' : 'regular';
            return (
              <ListRow
                key={leadDays}
                role="radio"
                aria-checked={isSelected}
                leading={<Radio checked={isSelected} />}
                title={label}
                titleWeight={weight}
                trailing={
                  <Typography
                    variant="bodySmall"
                    weight={weight}
                    color={isSelected ? 'primaryText' : 'textSecondary'}
                  >
                    {dateLabel}
                  </Typography>
                }
                onPress={() => changeDraft({ leadDays })}
              />
            );
          })}
        </RowGroup>
      </View>
      <Typography
        aria-live="polite"
        variant="bodySmall"
        color="textSecondary"
        style={styles.schedule}
      >
        {renderSchedule(reminder)}
      </Typography>
      <Button label="Save reminder" onPress={reminder.saveDraft} />
    </>
  );
}
