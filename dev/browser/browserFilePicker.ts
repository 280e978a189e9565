import type { FilePicker } from '@/services/file-picker/FilePicker';
import { createBrowserSource } from './browserFileStorage';

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFiles: async () => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.hidden = true;
      document.body.append(input);
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      return Array.from(input.files ?? [], createBrowserSource);
    },
  };
}
