import {ScrollView, StyleSheet} from 'react-native';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {usePendingScans} from '../../hooks/usePendingScans';
import {SPACING} from '../../styles/theme';
import PendingScanCard from './PendingScanCard';

/** In a short window the list covers the viewfinder, because both do not fit. */
export default function PendingScanList({hasViewfinder, onAnalyze}) {
  const pendingScans = usePendingScans();
  const {isShort} = useWindowConstraints();

  if (pendingScans.length === 0) {
    return null;
  }
  return (
    <ScrollView
      style={isShort && hasViewfinder ? styles.overlay : styles.list}
      contentContainerStyle={styles.content}>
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
  list: {flexGrow: 0, maxHeight: '60%'},
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    maxHeight: '96%',
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
