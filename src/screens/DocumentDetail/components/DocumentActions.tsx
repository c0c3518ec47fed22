import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import {
  ICON_DIVIDER_INSET,
  styles,
} from '../styles/DocumentDetailScreen.styles';

interface DocumentActionsProps {
  canEditValues: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function DocumentActions({
  canEditValues,
  onEdit,
  onDelete,
}: DocumentActionsProps): ReactElement {
  return (
    <RowGroup dividerInset={ICON_DIVIDER_INSET} style={styles.actions}>
      <ListRow
        tone="primary"
        icon="pencil-outline"
        title={
          canEditValues
            ? 'Edit the deadline or amount'
            : 'Edit the title or note'
        }
        onPress={onEdit}
      />
      <ListRow
        tone="danger"
        icon="trash-can-outline"
        title="Delete"
        onPress={onDelete}
      />
    </RowGroup>
  );
}
