import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { styles } from '../styles/DocumentDetailScreen.styles';
import type { DocumentDetailViewModel } from '../viewmodel/useDocumentDetailViewModel';
import type { Reminder } from '../viewmodel/useReminder';
import { HOTLINE_NUMBER } from '../viewmodel/useScamFlag';

// In a narrow layout, a longer label needs the space of its icon to stay on one line.
const MAX_NARROW_LABEL_LENGTH = 10;

function getReminderButton({ nextDate, openSheet }: Reminder): ButtonProps {
  const button = { variant: 'secondary', onPress: openSheet } as const;
  return nextDate === null
    ? { ...button, icon: 'bell-outline', label: 'Set a reminder' }
    : {
        ...button,
        icon: 'bell-check-outline',
        label: nextDate,
        'aria-label': `Reminder set for ${nextDate}`,
      };
}

function listButtons({
  document,
  completion,
  reminder,
  scamFlag,
}: DocumentDetailViewModel): ButtonProps[] {
  if (document.done) {
    return [
      {
        variant: 'secondary',
        icon: 'restore',
        label: 'Reopen',
        onPress: completion.reopenDocument,
      },
    ];
  }
  const doneButton: ButtonProps = {
    icon: 'check',
    label: 'Mark done',
    onPress: completion.markDone,
  };
  if (document.isSuspectedScam) {
    return [
      { ...doneButton, variant: 'secondary' },
      {
        icon: 'phone',
        label: `Call hotline ${HOTLINE_NUMBER}`,
        onPress: scamFlag.callHotline,
        style: styles.wideFooterButton,
      },
    ];
  }
  return reminder ? [getReminderButton(reminder), doneButton] : [doneButton];
}

export function DetailFooter({
  viewModel,
}: {
  viewModel: DocumentDetailViewModel;
}): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <Footer horizontal>
      {listButtons(viewModel).map(button => (
        <Button
          key={button.label}
          {...button}
          icon={
            isNarrow && button.label.length > MAX_NARROW_LABEL_LENGTH
              ? undefined
              : button.icon
          }
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[styles.footerButton, button.style]}
        />
      ))}
    </Footer>
  );
}
