import type { ReactElement } from 'react';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  ROW_DIVIDER_INSET,
  ROW_ICON_SIZE,
} from '../styles/ProcessingScreen.styles';

const TIPS = [
  { icon: 'file-outline', title: 'Lay the page flat' },
  { icon: 'white-balance-sunny', title: 'Use bright, even light' },
  { icon: 'crop-free', title: 'Fill the frame and hold still' },
] as const;

export function PhotoTips(): ReactElement {
  return (
    <>
      <SectionHeader title="For a clear photo" />
      <RowGroup dividerInset={ROW_DIVIDER_INSET}>
        {TIPS.map(({ icon, title }) => (
          <ListRow
            key={title}
            title={title}
            leading={<Icon name={icon} size={ROW_ICON_SIZE} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
