import {getSample} from '../samples';
import {createFakeCamera} from './camera';

const JPEG_HEADER_BASE64 = '/9j/4AAQSkZJRgAB';

/** Image services without pixels: every image shows the device's sample. */
export function createFakeImageServices(device, fileSystem) {
  async function createSampleImage() {
    device.setState(state => ({inputSampleId: state.sampleId}));
    return fileSystem.addTemporaryFile(JPEG_HEADER_BASE64);
  }

  return {
    ...createFakeCamera(device, {capturePhoto: createSampleImage}),
    gallery: {pickImage: createSampleImage},
    imageResizer: {
      resizeImage: async uri =>
        fileSystem.addTemporaryFile(await fileSystem.readBase64(uri)),
    },
    textRecognizer: {
      recognizeText: async () =>
        getSample(device.getState().sampleId).buildText(new Date()),
    },
  };
}
