import {createFakeFileSystem} from '../../fakes/fileSystem';
import {decodeBlob} from './browserFiles';

/** Temporary files have object URLs, so that an Image can show them. */
export function createPreviewFileSystem() {
  return createFakeFileSystem({
    createUri: base64 => URL.createObjectURL(decodeBlob(base64)),
  });
}
