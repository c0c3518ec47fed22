import type { ReactElement } from 'react';

import type { Category } from '../api/types';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const CATEGORIES: Record<Category, { label: string; icon: IconName }> = {
  tax: { label: 'Tax', icon: 'calculator' },
  health_insurance: { label: 'Health insurance', icon: 'stethoscope' },
  pension: { label: 'Pension', icon: 'piggy-bank-outline' },
  residence: { label: 'Residence', icon: 'card-account-details-outline' },
  city_hall: { label: 'City hall', icon: 'office-building-outline' },
  utility: { label: 'Utility', icon: 'lightning-bolt-outline' },
  housing: { label: 'Housing', icon: 'home-outline' },
  bank: { label: 'Bank', icon: 'bank-outline' },
  other: { label: 'Other', icon: 'file-document-outline' },
};

export function CategoryIcon({
  category,
}: {
  category: Category;
}): ReactElement {
  return <IconTile icon={CATEGORIES[category].icon} />;
}
