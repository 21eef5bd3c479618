import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorMessage} from './flashMessages';
import {useServices} from './useServices';

/**
 * Opens Analyzing for each shared file, above whatever is in progress. Once a
 * cold-start share is claimed, purges the temporary files of earlier launches.
 */
export function useShareReceiver() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileSystem, shareReceiver} = useServices();

  const openShare = useEffectEvent(uri =>
    navigation.dispatch(
      StackActions.push('Analyzing', {
        source: {sourceType: 'shared', uri},
        category: 'auto',
      }),
    ),
  );
  const reportFailure = useEffectEvent(() =>
    showErrorMessage(t('home.sourceFailed.shared')),
  );

  useEffect(() => {
    const launchTime = Date.now();
    // iOS moves a shared file, which therefore keeps a date before `launchTime`.
    const sharedUris = [];
    const {initialShareClaimed, unsubscribe} = shareReceiver.subscribe(
      ({uri}) => {
        if (uri) {
          sharedUris.push(uri);
          openShare(uri);
        } else {
          reportFailure();
        }
      },
    );
    initialShareClaimed.then(() =>
      fileSystem.purgeTemporaryFiles({
        retainedUris: sharedUris,
        modifiedBefore: launchTime,
      }),
    );
    return unsubscribe;
  }, [fileSystem, shareReceiver]);
}
