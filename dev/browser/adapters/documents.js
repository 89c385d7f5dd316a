function toDocument(file) {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function createBrowserDocumentPicker() {
  return {
    pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      document.body.append(input);
      return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(toDocument(input.files[0])));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
      }).finally(() => input.remove());
    },
  };
}

/** A file dropped on the window stands in for "Open with Rookscout". */
export function createBrowserIncomingFiles() {
  return {
    subscribe({ onFile }) {
      function handleDrop(event) {
        const [file] = event.dataTransfer.files;
        if (!file) return;
        event.preventDefault();
        onFile(toDocument(file));
      }

      const subscription = new AbortController();
      const options = { signal: subscription.signal };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => subscription.abort();
    },
  };
}
