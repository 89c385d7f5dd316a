/** Files that the user picks or opens with the app, as `{ name, sizeBytes, readBytes() }`. */
const FILE_URL_PREFIX = 'file://';
const CONTENT_URL_PREFIX = 'content://';
const UNNAMED_FILE_NAME = 'PGN.pgn';

/** react-native-fs takes Android's content URLs as they are, but does not decode file URLs. */
function toSourcePath(url) {
  if (!url.startsWith(FILE_URL_PREFIX)) return url;
  return decodeURIComponent(url.slice(FILE_URL_PREFIX.length));
}

/** A content URL may end in a row id instead of a file name. */
function getFileName(url) {
  const lastSegment = decodeURIComponent(url.split('?')[0]).split(/[/:]/).pop();
  return /\.pgn$/i.test(lastSegment) ? lastSegment : UNNAMED_FILE_NAME;
}

/** A content URL may be a stream with no known size, so it is read through a copy. */
async function copyDocument({ fs, temporaryFiles }, url) {
  const path = await temporaryFiles.createPath();
  await fs.copyFile(toSourcePath(url), path);
  const { size } = await fs.stat(path);
  return { sizeBytes: size, readBytes: () => temporaryFiles.readBytes(path) };
}

export function createNativeDocumentPicker({ picker, ...fileServices }) {
  async function toDocument({ uri, name, size }) {
    const fileName = name ?? getFileName(uri);
    if (!size) return { name: fileName, ...(await copyDocument(fileServices, uri)) };
    // With the size known, a file that is too large can be refused without being copied.
    const readBytes = async () => (await copyDocument(fileServices, uri)).readBytes();
    return { name: fileName, sizeBytes: size, readBytes };
  }

  return {
    async pickFile() {
      try {
        // No type filter: many providers report a PGN file as application/octet-stream.
        const [pickedFile] = await picker.pick();
        return await toDocument(pickedFile);
      } catch (error) {
        if (error.code === picker.errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
  };
}

export function createNativeIncomingFiles({ linking, isIos, ...fileServices }) {
  // On Android any app can send a file URL, and it would be read with this app's permissions.
  const documentUrlPrefix = isIos ? FILE_URL_PREFIX : CONTENT_URL_PREFIX;
  let handledInitialUrl = null;

  async function receiveDocument(url) {
    const copy = await copyDocument(fileServices, url);
    // iOS delivers its own copy in Documents/Inbox, and leaves removing it to the app.
    if (isIos && url.includes('/Documents/Inbox/')) await fileServices.fs.unlink(toSourcePath(url));
    return { name: getFileName(url), ...copy };
  }

  return {
    subscribe({ onFile, onError }) {
      function handleUrl(url) {
        if (url?.startsWith(documentUrlPrefix)) receiveDocument(url).then(onFile, onError);
      }

      // Android can start a new activity, with another initial URL, in a running JavaScript runtime.
      function handleInitialUrl(url) {
        if (url !== handledInitialUrl) handleUrl(url);
        handledInitialUrl = url;
      }

      linking.getInitialURL().then(handleInitialUrl, onError);
      const subscription = linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
