import type { ReactElement } from 'react';

import type { DueState } from '../rules/dueState';
import { Badge, type BadgeProps } from './Badge';

export const DUE_BADGES: Record<DueState, BadgeProps> = {
  overdue: {
    label: 'Overdue',
    color: 'danger',
    fill: 'dangerSubtle',
    icon: 'alert-circle',
  },
  dueSoon: {
    label: 'Due soon',
    color: 'warning',
    fill: 'warningSubtle',
    icon: 'clock-outline',
  },
  upcoming: {
    label: 'Upcoming',
    color: 'textSecondary',
    fill: 'surfaceMuted',
    icon: 'calendar-blank-outline',
  },
  noDeadline: { label: 'No deadline', color: 'textMuted' },
  done: {
    label: 'Done',
    color: 'success',
    fill: 'successSubtle',
    icon: 'check',
  },
};

export function DueBadge({ state }: { state: DueState }): ReactElement {
  return <Badge {...DUE_BADGES[state]} />;
}
