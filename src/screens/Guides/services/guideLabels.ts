import type { Guide, GuideTopic } from '../../../api/types';
import { CATEGORIES } from '../../../components/CategoryIcon';
import type { IconName } from '../../../components/Icon';
import { formatDateWithoutWeekday } from '../../../utils/formatDate';

export const GUIDE_TOPICS: Record<
  GuideTopic,
  { label: string; icon: IconName }
> = {
  residence_card: { ...CATEGORIES.residence, label: 'Residence card' },
  my_number: { label: 'My Number', icon: 'numeric' },
  health_insurance: CATEGORIES.health_insurance,
  pension: CATEGORIES.pension,
  tax: CATEGORIES.tax,
  moving: { label: 'Moving', icon: 'truck-outline' },
  other: { label: 'Daily life', icon: 'book-open-variant-outline' },
};

export function formatCheckedDate(guide: Guide): string {
  return `Checked ${formatDateWithoutWeekday(guide.lastCheckedAt)}`;
}
