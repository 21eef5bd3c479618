import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/** Asks before a destructive action. `children` appear below the message. */
export default function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}) {
  const {t} = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      {children}
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
