export function createNativeClipboard(clipboard) {
  return {
    async readText() {
      const text = await clipboard.getString();
      // On Android the library converts the missing text of a copied file or image to "null".
      return text === 'null' ? '' : text;
    },
    writeText: async (text) => clipboard.setString(text),
  };
}
