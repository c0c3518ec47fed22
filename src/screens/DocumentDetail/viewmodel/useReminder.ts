import { useState } from 'react';

import type { Document, ReminderLeadDays } from '../../../api/types';
import { useExternalLinks } from '../../../navigation/useExternalLinks';
import {
  editAccount,
  selectAccount,
  selectNotificationPermission,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import {
  getReminderDeadline,
  type LeadTimeOption,
  listLeadTimeOptions,
  listReminderDates,
} from '../services/reminderSchedule';
import { useDocumentEdit } from './useDocumentEdit';

interface ReminderSettings {
  isOn: boolean;
  leadDays: ReminderLeadDays;
}

export interface Reminder {
  /** "Fri 29 Jan", or null when no reminder will arrive. */
  nextDate: string | null;
  isSheetVisible: boolean;
  /** Where notifications are switched off for every document, if anywhere. */
  disabledBy: 'system' | 'account' | null;
  draft: ReminderSettings;
  /** The dates that saving `draft` produces. */
  draftDates: string[];
  leadTimeOptions: LeadTimeOption[];
  openSheet: () => void;
  closeSheet: () => void;
  changeDraft: (change: Partial<ReminderSettings>) => void;
  enableNotifications: () => void;
  saveDraft: () => void;
}

function getDisablingSetting(
  isDenied: boolean,
  notificationsOn: boolean,
): Reminder['disabledBy'] {
  if (isDenied) {
    return 'system';
  }
  return notificationsOn ? null : 'account';
}

/** Null when no reminder time is still ahead. */
export function useReminder(document: Document): Reminder | null {
  const dispatch = useAppDispatch();
  const applyEdit = useDocumentEdit(document.id);
  const { openAppSettings } = useExternalLinks();
  const account = useAppSelector(selectAccount);
  const isDenied = useAppSelector(selectNotificationPermission) === 'denied';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [changes, setChanges] = useState<Partial<ReminderSettings>>({});

  const now = new Date();
  const deadline = getReminderDeadline(document, now);
  if (deadline === null || account === null) {
    return null;
  }
  const { notificationsOn, reminderLeadDays } = account;
  const { remindersOn } = document;
  const draft = { isOn: remindersOn, leadDays: reminderLeadDays, ...changes };
  const disabledBy = getDisablingSetting(isDenied, notificationsOn);
  const [nextDate = null] = listReminderDates(deadline, reminderLeadDays, now);

  function saveDraft(): void {
    if (draft.isOn !== remindersOn) {
      applyEdit({ remindersOn: draft.isOn });
    }
    if (draft.leadDays !== reminderLeadDays) {
      dispatch(editAccount({ reminderLeadDays: draft.leadDays }));
    }
    setIsSheetVisible(false);
  }

  return {
    nextDate: remindersOn && disabledBy === null ? nextDate : null,
    isSheetVisible,
    disabledBy,
    draft,
    draftDates: listReminderDates(deadline, draft.leadDays, now),
    leadTimeOptions: listLeadTimeOptions(deadline, now),
    openSheet: () => {
      setChanges({});
      setIsSheetVisible(true);
    },
    closeSheet: () => setIsSheetVisible(false),
    changeDraft: change => setChanges({ ...changes, ...change }),
    enableNotifications: isDenied
      ? openAppSettings
      : () => dispatch(editAccount({ notificationsOn: true })),
    saveDraft,
  };
}
