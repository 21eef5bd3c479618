import {useTranslation} from 'react-i18next';
import {useServices} from '../../../../hooks/useServices';
import TextCard from '../../components/TextCard';
import {useResult} from '../../useResult';
import LinksCard from '../LinksCard';
import UncertaintyNotice from '../UncertaintyNotice';
import LandmarkCard from './LandmarkCard';
import LandmarkMap from './LandmarkMap';

export default function LandmarkBody() {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {name, history, coordinates} = useResult().reply.details;

  return (
    <>
      <UncertaintyNotice />
      <LandmarkCard />
      <TextCard title={t('landmark.history')} text={history} />
      <LinksCard>
        {MapView && coordinates && (
          <LandmarkMap name={name} coordinates={coordinates} />
        )}
      </LinksCard>
    </>
  );
}
