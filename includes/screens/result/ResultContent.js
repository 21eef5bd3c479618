import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import DeleteAnalysisSheet from '../../components/DeleteAnalysisSheet';
import {parseReply} from '../../domain/analysisRecord';
import {SPACING} from '../../styles/theme';
import ActionBar from './actions/ActionBar';
import CategoryBody from './categories/CategoryBody';
import DisclaimerBanner from './DisclaimerBanner';
import GlossaryProvider from './glossary/GlossaryProvider';
import TermsCard from './glossary/TermsCard';
import CoverageNotice from './pdf/CoverageNotice';
import PdfCard from './pdf/PdfCard';
import ResultHeader from './ResultHeader';
import ResultToolbar from './ResultToolbar';
import {ResultContext} from './useResult';

export default function ResultContent({analysis}) {
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const result = useMemo(
    () => ({analysis, reply: parseReply(analysis)}),
    [analysis],
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });

  return (
    <ResultContext value={result}>
      <ResultToolbar
        scrollOffset={scrollOffset}
        onDelete={() => setIsConfirmingDeletion(true)}
      />
      <GlossaryProvider>
        <Animated.ScrollView bounces={false} onScroll={handleScroll}>
          <ResultHeader />
          <View style={styles.body}>
            <CoverageNotice />
            <CategoryBody />
            <TermsCard />
            <PdfCard />
          </View>
        </Animated.ScrollView>
      </GlossaryProvider>
      <DisclaimerBanner category={analysis.category} />
      <ActionBar />
      <DeleteAnalysisSheet
        analysis={isConfirmingDeletion ? analysis : null}
        onDelete={() => navigation.goBack()}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </ResultContext>
  );
}

const styles = StyleSheet.create({
  body: {padding: SPACING.lg, gap: SPACING.md},
});
