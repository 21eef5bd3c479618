import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useFormatters} from '../../hooks/useFormatters';
import {SPACING} from '../../styles/theme';
import AnalysisCard from './AnalysisCard';
import SwipeToDelete from './SwipeToDelete';

function DayHeading({timestamp, now}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  function describeDay(day) {
    if (day.isSame(now, 'day')) {
      return t('common.today');
    }
    if (day.isSame(moment(now).subtract(1, 'day'), 'day')) {
      return t('history.yesterday');
    }
    const date = formatDate(
      timestamp,
      day.isSame(now, 'year') ? 'weekdayAndDay' : 'long',
    );
    // Many languages format the weekday in lower case.
    return date[0].toUpperCase() + date.slice(1);
  }

  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="muted"
      style={styles.heading}>
      {describeDay(moment(timestamp))}
    </AppText>
  );
}

/** `setSwipedId` is the state setter of the one row that shows its Delete action. */
function HistoryRow({
  analysis,
  isFirstOfDay,
  isSwiped,
  queryWords,
  now,
  setSwipedId,
  onDelete,
}) {
  const navigation = useNavigation();

  function closeSwipe() {
    setSwipedId(swipedId => (swipedId === analysis.id ? null : swipedId));
  }

  function openResult() {
    // Releasing a swipe with a mouse also counts as a press.
    if (!isSwiped) {
      setSwipedId(null);
      navigation.navigate('Result', {analysisId: analysis.id});
    }
  }

  function requestDeletion() {
    closeSwipe();
    onDelete(analysis);
  }

  return (
    <View style={styles.row}>
      {isFirstOfDay && <DayHeading timestamp={analysis.createdAt} now={now} />}
      <SwipeToDelete
        isOpen={isSwiped}
        onOpen={() => setSwipedId(analysis.id)}
        onClose={closeSwipe}
        onDelete={requestDeletion}>
        <AnalysisCard
          analysis={analysis}
          queryWords={queryWords}
          now={now}
          onPress={openResult}
          onDelete={requestDeletion}
        />
      </SwipeToDelete>
    </View>
  );
}

export default memo(HistoryRow);

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingBottom: 10},
  heading: {marginTop: SPACING.xs, marginBottom: SPACING.sm},
});
