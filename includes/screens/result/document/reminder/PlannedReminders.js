import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import {describePlannedReminder} from '../../../../domain/deadlines/reminderText';
import {useFormatters} from '../../../../hooks/useFormatters';
import {SPACING} from '../../../../styles/theme';
import {useResult} from '../../useResult';

/** The time at which the reminder of each selected draft will fire. */
export default function PlannedReminders({drafts, leadDays, now}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {analysis} = useResult();

  return drafts.map(({deadline, dueDate}) => (
    <View key={deadline.id} accessible style={styles.row}>
      <Icon
        name="notifications-outline"
        size={20}
        color="muted"
        style={styles.icon}
      />
      <View style={styles.text}>
        <AppText color="muted">
          {describePlannedReminder({dueDate, leadDays}, now, t, formatters)}
        </AppText>
        {analysis.deadlines.length > 1 && (
          <AppText variant="caption" color="muted" language={analysis.language}>
            {deadline.label}
          </AppText>
        )}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  icon: {marginTop: 2},
  text: {flex: 1, alignItems: 'flex-start'},
});
