import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  async share(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', dialogTitle: 'Save your backup' });
  },

  async pick() {
    // Any type: mail and cloud apps label JSON in many ways. No copy: the size is checked first.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { size: assets[0].size ?? file.size, bytes: () => file.bytes() };
  },
};
