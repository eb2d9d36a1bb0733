import { getDocumentAsync } from 'expo-document-picker';

/** In a browser, sharing a backup is a download and picking one is an upload. */
export const browserFiles = {
  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file && { size: file.size, bytes: () => file.arrayBuffer() };
  },
};
