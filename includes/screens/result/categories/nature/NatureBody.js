import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Notice from '../../../../components/Notice';
import {getNeverEatWarning} from '../../../../domain/nature/natureWording';
import {useTone} from '../../../../hooks/useTheme';
import ListCard from '../../components/ListCard';
import PrintedText from '../../components/PrintedText';
import ResultText from '../../components/ResultText';
import SummaryCard from '../../components/SummaryCard';
import {useResult} from '../../useResult';
import ArtworkHeader from '../ArtworkHeader';
import UncertaintyNotice from '../UncertaintyNotice';
import OrganismArtwork from './OrganismArtwork';

export default function NatureBody() {
  const {t} = useTranslation();
  const {color} = useTone('nature');
  const {title, details} = useResult().reply;
  const {organismType, scientificName, facts} = details;
  const name = details.name.trim() || title;
  const neverEatWarning = getNeverEatWarning(details, t);

  return (
    <>
      {neverEatWarning && <Notice tone="danger" {...neverEatWarning} />}
      <UncertaintyNotice />
      <Card isPadded={false}>
        <ArtworkHeader
          name={name}
          artwork={<OrganismArtwork organismType={organismType} />}>
          <AppText variant="caption" color="muted">
            {t(`nature.organismType.${organismType}`)}
          </AppText>
          <ResultText variant="heading" color={color}>
            {name}
          </ResultText>
          {Boolean(scientificName) && (
            <PrintedText variant="summary" style={styles.scientificName}>
              {scientificName}
            </PrintedText>
          )}
        </ArtworkHeader>
      </Card>
      <SummaryCard />
      <ListCard isNumbered title={t('nature.facts')} items={facts} />
    </>
  );
}

const styles = StyleSheet.create({
  // Scientific names are italic by convention, and the bundled fonts have no italics.
  scientificName: {
    fontFamily: Platform.select({ios: 'Georgia', default: 'serif'}),
    fontStyle: 'italic',
  },
});
