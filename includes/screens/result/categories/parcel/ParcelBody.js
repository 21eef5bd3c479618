import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../../components/Notice';
import {getCarrierName} from '../../../../domain/parcel/carriers';
import {buildParcelFacts} from '../../../../domain/parcel/parcelFacts';
import {getParcelAdvice} from '../../../../domain/parcel/parcelWording';
import {CATEGORY_ICONS} from '../../../../styles/categoryIcons';
import SummaryCard from '../../components/SummaryCard';
import {useResult} from '../../useResult';
import RetakeCard from '../RetakeCard';
import TrackingCard from './TrackingCard';

export default function ParcelBody() {
  const {t} = useTranslation();
  const {analysis} = useResult();
  const facts = useMemo(() => buildParcelFacts(analysis), [analysis]);
  const advice = getParcelAdvice(facts, t);

  if (!facts.trackingNumber) {
    return (
      <>
        <SummaryCard />
        <RetakeCard
          icon="barcode-outline"
          title={t('parcel.missingNumber.title')}
          message={advice}
        />
      </>
    );
  }
  return (
    <>
      <SummaryCard />
      {!facts.isVerificationAvailable && (
        <Notice tone="warning" message={t('parcel.verificationUnavailable')} />
      )}
      <TrackingCard
        numberFacts={facts}
        tone="parcel"
        icon={CATEGORY_ICONS.parcel}
        title={getCarrierName(facts.carrier, t)}
        numberLabel={t('parcel.trackingNumber')}
        trackLabel={t('parcel.track')}
        copyLabel={t('parcel.copyNumber')}
      />
      {facts.alternative && (
        <TrackingCard
          numberFacts={facts.alternative}
          tone="primary"
          icon="scan-outline"
          title={t('parcel.alternative.title')}
          numberLabel={t('parcel.alternative.label')}
          trackLabel={t('parcel.alternative.track')}
          copyLabel={t('parcel.alternative.copy')}
        />
      )}
      {advice && <Notice message={advice} />}
    </>
  );
}
