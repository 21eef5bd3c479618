import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../../components/Notice';
import {buildMedicineFacts} from '../../../../domain/medicine/medicineFacts';
import SummaryCard from '../../components/SummaryCard';
import {useResult} from '../../useResult';
import LinksCard from '../LinksCard';
import DosingCard from './DosingCard';
import EffectsCard from './EffectsCard';
import PackageCard from './PackageCard';

export default function MedicineBody() {
  const {t} = useTranslation();
  const {analysis} = useResult();
  const facts = useMemo(() => buildMedicineFacts(analysis), [analysis]);

  return (
    <>
      <SummaryCard />
      {!facts.isVerificationAvailable && (
        <Notice tone="warning" message={t('verification.unavailable')} />
      )}
      <PackageCard facts={facts} />
      <EffectsCard facts={facts} />
      {facts.printedDosing ? (
        <DosingCard printedDosing={facts.printedDosing} />
      ) : (
        <Notice
          tone="medicine"
          icon="reader-outline"
          message={t('medicine.dosing.advice')}
        />
      )}
      <LinksCard />
    </>
  );
}
