import {ScrollView, StyleSheet} from 'react-native';
import {usePendingScans} from '../../hooks/usePendingScans';
import {SPACING} from '../../styles/theme';
import PendingScanCard from './PendingScanCard';

export default function PendingScanList({onAnalyze}) {
  const pendingScans = usePendingScans();

  if (pendingScans.length === 0) {
    return null;
  }
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {pendingScans.map(scan => (
        <PendingScanCard
          key={scan.analysisId}
          scan={scan}
          onAnalyze={() => onAnalyze(scan)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, maxHeight: '60%', marginBottom: SPACING.md},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
