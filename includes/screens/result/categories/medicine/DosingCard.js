import {useTranslation} from 'react-i18next';
import RowGroup from '../../../../components/RowGroup';
import Field from '../../components/Field';
import PrintedText from '../../components/PrintedText';
import ResultText from '../../components/ResultText';
import VerifiedValue from '../../components/VerifiedValue';

export default function DosingCard({
  printedDosing: {quote, translation, verification},
}) {
  const {t} = useTranslation();

  return (
    <RowGroup>
      <Field label={t('medicine.dosing.title')}>
        <VerifiedValue verification={verification}>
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
