import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import {useDelayedOpen} from '../hooks/useDelayedOpen';
import {useLayoutRestart} from '../hooks/useLayoutRestart';
import {useSettingsStore} from '../hooks/useStores';

/**
 * Announces the restart when the layout direction is not the language's. It
 * opens only on a focused screen; mount it on screens without unsaved work.
 */
export default function RestartSheet() {
  const {t} = useTranslation();
  const {
    direction,
    isRestartNeeded,
    isRestarting,
    postponeRestart,
    restartApp,
  } = useLayoutRestart();
  const isPostponed = useSettingsStore(state => state.isRestartPostponed);
  const isOpen = useDelayedOpen(isRestartNeeded && !isPostponed);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('layoutRestart.title')}
      onClose={postponeRestart}>
      <AppText color="muted">
        {t('layoutRestart.message', {context: direction})}
      </AppText>
      <Button
        icon="refresh"
        label={t('layoutRestart.confirm')}
        isBusy={isRestarting}
        onPress={restartApp}
      />
      <Button
        variant="secondary"
        label={t('layoutRestart.postpone')}
        disabled={isRestarting}
        onPress={postponeRestart}
      />
    </Sheet>
  );
}
