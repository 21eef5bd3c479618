import {useTranslation} from 'react-i18next';
import SummaryCard from '../../components/SummaryCard';
import TextCard from '../../components/TextCard';
import {useResult} from '../../useResult';
import LinksCard from '../LinksCard';
import PairingsCard from './PairingsCard';
import WineLabelCard from './WineLabelCard';

export default function WineBody() {
  const {t} = useTranslation();
  const {details} = useResult().reply;

  return (
    <>
      <SummaryCard />
      <WineLabelCard />
      <TextCard title={t('wine.flavorProfile')} text={details.flavorProfile} />
      <PairingsCard />
      <LinksCard />
    </>
  );
}
