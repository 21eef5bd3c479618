import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import IconTile from '../../../../components/IconTile';
import {SPACING} from '../../../../styles/theme';
import ResultText from '../../components/ResultText';
import {useResult} from '../../useResult';
import SkylineArtwork from './SkylineArtwork';

const ICON_BY_FIELD = {
  name: 'business-outline',
  location: 'location-outline',
  constructionPeriod: 'hammer-outline',
};

/** The summary, with each field that is present and does not repeat the title. */
export default function LandmarkCard() {
  const {t} = useTranslation();
  const {title, summary, details} = useResult().reply;
  const fields = Object.keys(ICON_BY_FIELD).filter(
    field => details[field]?.trim() && details[field] !== title,
  );

  return (
    <Card isPadded={false}>
      <SkylineArtwork />
      <View style={styles.body}>
        <ResultText variant="summary">{summary}</ResultText>
        {fields.map(field => (
          <View key={field} style={styles.field}>
            <IconTile icon={ICON_BY_FIELD[field]} tone="landmark" />
            <View style={styles.labels}>
              <AppText variant="caption" color="muted">
                {t(`landmark.${field}`)}
              </AppText>
              <ResultText variant="bodyStrong">{details[field]}</ResultText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {padding: SPACING.lg, gap: SPACING.md},
  field: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  labels: {flex: 1, alignItems: 'flex-start'},
});
