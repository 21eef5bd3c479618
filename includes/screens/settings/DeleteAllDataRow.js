import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../components/AppText';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useDataDeletion} from '../../hooks/useDataDeletion';
import {useTheme} from '../../hooks/useTheme';
import {rowStyles} from './rowStyles';

export default function DeleteAllDataRow() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isDeleting, startDeletion} = useDataDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    startDeletion();
  }

  return (
    <>
      <Touchable
        aria-label={t('deleteAllData.label')}
        aria-busy={isDeleting}
        disabled={isDeleting}
        onPress={() => setIsConfirming(true)}
        style={rowStyles.row}>
        {isDeleting ? (
          <ActivityIndicator size={22} color={colors.danger} />
        ) : (
          <Icon name="trash-outline" color="danger" />
        )}
        <AppText variant="bodyStrong" color="danger" style={rowStyles.text}>
          {t('deleteAllData.label')}
        </AppText>
      </Touchable>
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('deleteAllData.title')}
        message={t('deleteAllData.message')}
        confirmLabel={t('deleteAllData.confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
