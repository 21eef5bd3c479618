import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

async function pickFile() {
  try {
    // In `open` mode, `keepLocalCopy` would move the user's original on iOS.
    const [file] = await pick({mode: 'import', type: [types.pdf]});
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  /** Resolves the URI of a temporary copy, or null when the user cancels. */
  async pickPdf() {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    const [{status, localUri, copyError}] = await keepLocalCopy({
      // A fixed ASCII name, because the native libraries decode paths differently.
      files: [{uri: file.uri, fileName: 'import.pdf'}],
      destination: 'cachesDirectory',
    });
    if (status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copyError}`);
    }
    return localUri;
  },
};
