import {NativeModules} from 'react-native';

// Each library reads its native module when it loads.
NativeModules.ImagePicker = {launchImageLibrary: jest.fn()};
NativeModules.ImageResizer = {createResizedImage: jest.fn()};
NativeModules.TextRecognition = {recognize: jest.fn()};
const {gallery} = require('../../includes/adapters/gallery');
const {imageResizer} = require('../../includes/adapters/imageResizer');
const {textRecognizer} = require('../../includes/adapters/textRecognizer');

describe('gallery', () => {
  function mockPickerResponse(response) {
    NativeModules.ImagePicker.launchImageLibrary.mockImplementation(
      (options, callback) => callback(response),
    );
  }

  it('resolves the copy and not the original', async () => {
    mockPickerResponse({
      assets: [
        {
          uri: 'file:///cache/rn_image_picker_lib_temp_1.jpg',
          originalPath: '/sdcard/DCIM/1.jpg',
          type: 'image/jpeg',
        },
      ],
    });

    expect(await gallery.pickImage()).toBe(
      'file:///cache/rn_image_picker_lib_temp_1.jpg',
    );
  });

  it('resolves null when the user cancels', async () => {
    mockPickerResponse({didCancel: true});

    expect(await gallery.pickImage()).toBeNull();
  });

  it('rejects when the library resolves an error code', async () => {
    mockPickerResponse({errorCode: 'others', errorMessage: 'Activity error'});

    await expect(gallery.pickImage()).rejects.toThrow('others: Activity error');
  });
});

describe('imageResizer', () => {
  const {createResizedImage} = NativeModules.ImageResizer;
  createResizedImage.mockResolvedValue({
    path: '/cache/2.JPEG',
    uri: 'file:///cache/2.JPEG',
    name: '2.JPEG',
    size: 1024,
    width: 1200,
    height: 1600,
  });

  function resizeForUpload() {
    return imageResizer.resizeImage('file:///cache/1.heic', {
      maxDimension: 1600,
      quality: 0.7,
    });
  }

  it('requests a scaled-down JPEG with a percent quality and no metadata', async () => {
    await resizeForUpload();

    expect(createResizedImage).toHaveBeenCalledWith(
      'file:///cache/1.heic',
      1600,
      1600,
      'JPEG',
      70,
      'contain',
      true,
      0,
      null,
      false,
    );
  });

  it('resolves the file URI of the output', async () => {
    expect(await resizeForUpload()).toBe('file:///cache/2.JPEG');
  });
});

describe('textRecognizer', () => {
  const {recognize} = NativeModules.TextRecognition;
  recognize.mockResolvedValue({text: 'Mahnung\n148,20 €', blocks: []});

  it('resolves the recognized lines', async () => {
    expect(
      await textRecognizer.recognizeText('file:///cache/2.JPEG', 'Latin'),
    ).toBe('Mahnung\n148,20 €');
  });

  it('selects the recognition script', async () => {
    await textRecognizer.recognizeText('file:///cache/2.JPEG', 'Chinese');

    expect(recognize).toHaveBeenLastCalledWith(
      'file:///cache/2.JPEG',
      'Chinese',
    );
  });
});
