import TextRecognition from '@react-native-ml-kit/text-recognition';

export const textRecognizer = {
  /**
   * `uri` must come from the image resizer: iOS crashes on a bare path or an
   * undecodable file. `script` is `Latin`, `Chinese` or `Devanagari`.
   */
  async recognizeText(uri, script) {
    const {text} = await TextRecognition.recognize(uri, script);
    return text;
  },
};
