import { toSafeFileName } from '../../../frontend/src/utils/toSafeFileName.js';

/** A download stands in for the share sheet. */
export function createBrowserShare() {
  return {
    async shareTextFile({ name, mimeType, parts }) {
      const blobs = await Array.fromAsync(parts, (part) => new Blob([part]));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
      link.download = toSafeFileName(name);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
