import type { Files, PickedFile } from '@/services/files';

function pick(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const { name, size } = file;
      resolve({ name, size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
    });
    input.click();
  });
}

/** A shared file is downloaded, and shared text is shown ready to copy. */
export const browserFiles: Files = {
  pickImage: () => pick('image/*'),
  pickDocument: () => pick(''),
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async shareText(text) {
    window.prompt('On a phone this opens the share sheet.', text);
  },
  eraseLeftovers: async () => undefined,
};
