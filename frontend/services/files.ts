import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface PickedFile {
  name: string;
  /** In bytes, so that a file which is too large can be refused without reading it. */
  size: number;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'text/vcard';
  text: string;
}

/** A picker gives null when the person closes it. */
export interface Files {
  pickImage: (longestSide: number) => Promise<PickedFile | null>;
  pickDocument: () => Promise<PickedFile | null>;
  shareFile: (file: TextFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Erases the copies that sharing, picking and showing images leave behind. */
  eraseLeftovers: () => Promise<void>;
}

const APPLE_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'text/vcard': 'public.vcard',
};

const EXPORTS_FOLDER = 'Exports';
const LEFTOVER_FOLDERS = [EXPORTS_FOLDER, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export const phoneFiles: Files = {
  async pickImage(longestSide) {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;

    const manipulation = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > longestSide) {
      const isWide = asset.width > asset.height;
      manipulation.resize(isWide ? { width: longestSide } : { height: longestSide });
    }
    // The server cannot read HEIC. A PNG stays one, because a logo needs its transparency.
    const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const image = await manipulation.renderAsync();
    return new File((await image.saveAsync({ format, compress: 0.9 })).uri);
  },

  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, bytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async eraseLeftovers() {
    for (const name of LEFTOVER_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
