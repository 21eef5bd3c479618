import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import {useLayoutRestart} from '../hooks/useLayoutRestart';
import {useSettingsStore} from '../hooks/useStores';

// iOS cannot present a modal while another one is still closing.
const OPEN_DELAY_MS = 500;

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
  const shouldOpen = isRestartNeeded && !isPostponed;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!shouldOpen) {
      return;
    }
    const timeoutId = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsOpen(false);
    };
  }, [shouldOpen]);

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
