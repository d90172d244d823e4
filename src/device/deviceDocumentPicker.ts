import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../services/documentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android greys out GPX files under any narrower type.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    // Some providers report no size, so it is read from the copy.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
