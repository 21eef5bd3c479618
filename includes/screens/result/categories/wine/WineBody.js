import {useTranslation} from 'react-i18next';
import Card from '../../../../components/Card';
import SummaryCard from '../../SummaryCard';
import {useResult} from '../../useResult';
import LinksCard from '../LinksCard';
import TagList from '../TagList';
import TextCard from '../TextCard';
import WineLabelCard from './WineLabelCard';

export default function WineBody() {
  const {t} = useTranslation();
  const {details} = useResult().reply;
  const pairings = details.pairings.filter(text => text.trim() !== '');

  return (
    <>
      <SummaryCard />
      <WineLabelCard />
      <TextCard title={t('wine.flavorProfile')} text={details.flavorProfile} />
      {pairings.length > 0 && (
        <Card title={t('wine.pairings')}>
          <TagList icon="restaurant-outline" items={pairings} />
        </Card>
      )}
      <LinksCard />
    </>
  );
}
