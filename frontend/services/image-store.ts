import { Directory, File, Paths } from 'expo-file-system';

/**
 * Images that have to be there offline, by their path on the server. `find` and `save` give a URI
 * that an image view can show. The image cache would not do: the phone may empty it at any time.
 */
export interface ImageStore {
  find: (path: string) => Promise<string | undefined>;
  save: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  keepOnly: (paths: string[]) => Promise<void>;
}

const FOLDER = 'Images';

function fileOf(path: string): File {
  return new File(Paths.document, FOLDER, `${path.replace(/\W/g, '')}.webp`);
}

export const phoneImageStore: ImageStore = {
  async find(path) {
    const file = fileOf(path);
    return file.exists ? file.uri : undefined;
  },

  async save(path, bytes) {
    // An app that is killed while writing must not leave half an image under the real name.
    const draft = fileOf('draft');
    draft.create({ intermediates: true, overwrite: true });
    draft.write(bytes);
    const file = fileOf(path);
    draft.moveSync(file, { overwrite: true });
    return file.uri;
  },

  async keepOnly(paths) {
    const folder = new Directory(Paths.document, FOLDER);
    if (!folder.exists) return;
    const names = paths.map((path) => fileOf(path).name);
    for (const file of folder.list()) if (!names.includes(file.name)) file.delete();
  },
};
