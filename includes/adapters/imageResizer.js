import ImageResizer from '@bam.tech/react-native-image-resizer';

const ROTATION_DEGREES = 0;
// Any other output path is under Documents on iOS.
const OUTPUT_PATH = null;
const KEEP_METADATA = false;

export const imageResizer = {
  /** Resolves the URI of a temporary, upright JPEG without EXIF data. `quality` is 0 to 1. */
  async resizeImage(uri, {maxDimension, quality}) {
    const image = await ImageResizer.createResizedImage(
      uri,
      maxDimension,
      maxDimension,
      'JPEG',
      Math.round(quality * 100),
      ROTATION_DEGREES,
      OUTPUT_PATH,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return image.uri;
  },
};
