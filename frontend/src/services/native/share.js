import { toBase64 } from '@exodus/bytes/base64.js';
import { toSafeFileName } from '../../utils/toSafeFileName.js';

export function createNativeShare({ shareSheet, fs, temporaryFiles }) {
  async function writeTextFile(path, parts) {
    // react-native-fs's own UTF-8 encoder is slow, and throws on half of a surrogate pair.
    const encoder = new TextEncoder();
    await fs.writeFile(path, '');
    for await (const part of parts) {
      await fs.appendFile(path, toBase64(encoder.encode(part)), 'base64');
    }
  }

  return {
    /** The file stays until the next launch: the receiving app reads it after the sheet closes. */
    async shareTextFile({ name, mimeType, parts }) {
      const directory = await temporaryFiles.createPath();
      const path = `${directory}/${toSafeFileName(name)}`;
      await fs.mkdir(directory);
      await writeTextFile(path, parts);
      await shareSheet.open({
        url: `file://${encodeURI(path)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
