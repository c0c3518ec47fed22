import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Typography } from '../../../components/Typography';

export function NoteSection({ note }: { note: string }): ReactElement {
  return (
    <>
      <SectionHeader title="Your note" />
      <Card>
        <Typography selectable>{note}</Typography>
      </Card>
    </>
  );
}
