import type { DocumentEdit } from '../../../api/types';
import { editDocument, useAppDispatch } from '../../../store';

export function useDocumentEdit(
  documentId: string,
): (edit: DocumentEdit) => void {
  const dispatch = useAppDispatch();

  return edit => dispatch(editDocument(documentId, edit));
}
