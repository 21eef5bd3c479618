import {useEffect} from 'react';
import {useServices} from './useServices';

/** Purges the temporary files that an earlier launch left behind. */
export function useShareReceiver() {
  const {fileSystem} = useServices();

  useEffect(() => {
    fileSystem.purgeTemporaryFiles();
  }, [fileSystem]);
}
