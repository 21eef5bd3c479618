import axios from 'axios';
import {Image, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {createFakeCamera} from '../../fakes/camera';
import {chooseFile, encodeBlob, renderJpeg} from './browserFiles';

const BLUR_RADIUS = 40;

function getSampleUrl(sampleId) {
  return `/dev/samples/${sampleId}.svg`;
}

/** Resolves the URI of a temporary photo of the device's sample. */
export async function photographSample(device, fileSystem) {
  const {sampleId} = device.getState();
  device.setState({inputSampleId: sampleId});
  return fileSystem.addTemporaryFile(await renderJpeg(getSampleUrl(sampleId)));
}

/** Resolves the URI of a temporary copy of the developer's own file, or null on cancel. */
export async function pickOwnFile(device, fileSystem, accept) {
  const file = await chooseFile(accept);
  if (!file) {
    return null;
  }
  device.setState({inputSampleId: null});
  return fileSystem.addTemporaryFile(await encodeBlob(file));
}

export function createPreviewImageServices(device, fileSystem) {
  function SamplePreview({style}) {
    const source = {
      uri: useStore(device, state => getSampleUrl(state.sampleId)),
    };
    return (
      <View style={style}>
        <Image
          source={source}

          blurRadius={BLUR_RADIUS}
          style={styles.background}
        />
        <Image source={source} style={styles.subject} />
      </View>
    );
  }

  async function recognizeText(uri) {
    const {data} = await axios.post('/dev/recognize-text', {
      image: await fileSystem.readBase64(uri),
    });
    return data.text;
  }

  return {
    ...createFakeCamera(device, {
      capturePhoto: () => photographSample(device, fileSystem),
      Preview: SamplePreview,
    }),
    gallery: {pickImage: () => pickOwnFile(device, fileSystem, 'image/*')},
    imageResizer: {
      resizeImage: async (uri, options) =>
        fileSystem.addTemporaryFile(await renderJpeg(uri, options)),
    },
    textRecognizer: {recognizeText},
  };
}

const styles = StyleSheet.create({
  background: {position: 'absolute', inset: 0},
  // Centers the sample in Home's viewfinder and fades its edges into the background.
  subject: {
    position: 'absolute',
    top: '8%',
    width: '100%',
    height: '70%',
    maskImage: 'linear-gradient(transparent, black 9%, black 94%, transparent)',
  },
});
