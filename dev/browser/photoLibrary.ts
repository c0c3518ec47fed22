import type { PhotoLibrary } from '../../src/platform';

/** Opens the browser's file chooser. */
export const photoLibrary: PhotoLibrary = {
  pickPhotos(selectionLimit) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = selectionLimit > 1;
    input.hidden = true;
    document.body.append(input);

    return new Promise(resolve => {
      function resolveSelection(): void {
        const files = Array.from(input.files ?? []);
        input.remove();
        resolve(files.map(file => URL.createObjectURL(file)));
      }
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      input.click();
    });
  },
};
