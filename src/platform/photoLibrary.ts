export interface PhotoLibrary {
  /**
   * Opens the system picker and resolves to the URIs of temporary copies, which
   * the caller deletes. The list is empty when the user cancels. Pickers on
   * older phones ignore `selectionLimit`, so the list can be longer.
   */
  pickPhotos(selectionLimit: number): Promise<string[]>;
}
