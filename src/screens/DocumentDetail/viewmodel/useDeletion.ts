import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Document } from '../../../api/types';
import { showToast } from '../../../components/Toast';
import type { RootNavigation } from '../../../navigation/types';
import { deleteDocument, useAppDispatch } from '../../../store';
import { formatCount } from '../../../utils/formatNumber';

export interface Deletion {
  isDialogVisible: boolean;
  message: string;
  openDialog: () => void;
  closeDialog: () => void;
  confirmDeletion: () => void;
}

export function useDeletion({
  id,
  titleEn,
  pages,
  deadline,
}: Document): Deletion {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const pageText =
    pages.length === 1 ? 'page' : formatCount(pages.length, 'page');
  const subject =
    deadline === null
      ? `“${titleEn}” and its ${pageText}`
      : `“${titleEn}”, its ${pageText} and its reminders`;

  return {
    isDialogVisible,
    message: `${subject} will be removed for good.`,
    openDialog: () => setIsDialogVisible(true),
    closeDialog: () => setIsDialogVisible(false),
    confirmDeletion: () => {
      navigation.goBack();
      dispatch(deleteDocument(id));
      showToast('Document deleted', 'success');
    },
  };
}
