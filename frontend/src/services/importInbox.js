import { nanoid } from '@reduxjs/toolkit';

/** Hands a file from another app to the Import screen, whose route params must be plain JSON. */
export function createImportInbox() {
  const filesById = new Map();
  return {
    addFile(file) {
      const id = nanoid();
      filesById.set(id, file);
      return id;
    },
    getFile: (id) => filesById.get(id),
  };
}
