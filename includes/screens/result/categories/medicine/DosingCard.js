import {useTranslation} from 'react-i18next';
import RowGroup from '../../../../components/RowGroup';
import VerifiedValue from '../../../../components/VerifiedValue';
import ResultText from '../../ResultText';
import Field from '../Field';
import PrintedText from '../PrintedText';

export default function DosingCard({
  printedDosing: {quote, translation, verification},
}) {
  const {t} = useTranslation();

  return (
    <RowGroup>
      <Field label={t('medicine.dosing.title')}>
        <VerifiedValue verification={verification} medium="package">
          <PrintedText variant="bodyStrong">{quote}</PrintedText>
        </VerifiedValue>
      </Field>
      {Boolean(translation) && (
        <Field label={t('medicine.dosing.translation')}>
          <ResultText>{translation}</ResultText>
        </Field>
      )}
    </RowGroup>
  );
}
