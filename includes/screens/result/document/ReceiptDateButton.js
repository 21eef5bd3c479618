import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import {getLocalDate} from '../../../domain/deadlines/deadlineState';
import DatePicker from './datePicker/DatePicker';
import TextButton from './TextButton';

/** Asks for the day on which the letter arrived. `onChange(null)` removes that date. */
export default function ReceiptDateButton({deadline, now, onChange}) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {receiptDate, referenceDate} = deadline;
  const today = getLocalDate(now);
  // A letter date in the future was misread and must not disable every day.
  const minDate =
    referenceDate && referenceDate <= today ? referenceDate : undefined;

  function selectDate(date) {
    setIsSheetOpen(false);
    onChange(date);
  }

  return (
    <>
      <TextButton
        icon="mail-open-outline"
        label={receiptDate ? t('receiptDate.change') : t('receiptDate.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('receiptDate.title')}
        onClose={() => setIsSheetOpen(false)}>
        <AppText color="muted">{t('receiptDate.message')}</AppText>
        <DatePicker
          value={receiptDate}
          minDate={minDate}
          maxDate={today}
          onChange={selectDate}
        />
        {receiptDate && (
          <Button
            variant="secondary"
            label={t('receiptDate.reset')}
            onPress={() => selectDate(null)}
          />
        )}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}
