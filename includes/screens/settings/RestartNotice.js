import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useLayoutRestart} from '../../hooks/useLayoutRestart';
import {useSettingsStore} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';

/** Keeps a postponed restart available. */
export default function RestartNotice() {
  const {t} = useTranslation();
  const {direction, isRestartNeeded, isRestarting, restartApp} =
    useLayoutRestart();
  const isPostponed = useSettingsStore(state => state.isRestartPostponed);

  if (!isRestartNeeded || !isPostponed) {
    return null;
  }
  return (
    <Notice
      icon="swap-horizontal"
      message={t('layoutRestart.message', {context: direction})}>
      <Button
        label={t('layoutRestart.confirm')}
        isBusy={isRestarting}
        onPress={restartApp}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: {marginVertical: SPACING.xs},
});
