import {launchImageLibrary} from 'react-native-image-picker';

export const gallery = {
  /** Resolves the URI of the picked image, or null when the user cancels. */
  async pickImage() {
    // No size or quality option: with one, the library deletes its input file.
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary({
        mediaType: 'photo',
        assetRepresentationMode: 'compatible',
      });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
      );
    }
    return didCancel ? null : assets[0].uri;
  },
};
