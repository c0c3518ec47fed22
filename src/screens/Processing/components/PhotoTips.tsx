import { Fragment, type ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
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
      <Card padded={false}>
        {TIPS.map(({ icon, title }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider inset={ROW_DIVIDER_INSET} />}
            <ListRow
              title={title}
              leading={<Icon name={icon} size={ROW_ICON_SIZE} />}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
