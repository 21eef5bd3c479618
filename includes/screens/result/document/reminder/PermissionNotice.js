import {useTranslation} from 'react-i18next';
import Notice from '../../../../components/Notice';
import {useNotificationPermission} from '../../../../hooks/useNotificationPermission';
import {useServices} from '../../../../hooks/useServices';
import TextButton from '../TextButton';

/** Renders nothing while notifications are allowed. */
export default function PermissionNotice({message}) {
  const {t} = useTranslation();
  const {systemSettings} = useServices();
  const hasPermission = useNotificationPermission();

  if (hasPermission !== false) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('reminder.deniedTitle')}
      message={message}>
      <TextButton
        icon="settings-outline"
        color="warning"
        label={t('common.openSettings')}
        onPress={() => systemSettings.openAppSettings()}
      />
    </Notice>
  );
}
