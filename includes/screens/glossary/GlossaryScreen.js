import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import {SPACING} from '../../styles/theme';
import ListSkeleton from '../history/ListSkeleton';
import SearchResultList from '../history/SearchResultList';
import {LoadFailureNotice} from '../history/StorageStatus';
import GlossaryPlaceholder from './GlossaryPlaceholder';
import TermRow from './TermRow';
import {useGlossarySearch} from './useGlossarySearch';

export default function GlossaryScreen() {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const {termCount, matches, queryWords, isPending, getLetterAt} =
    useGlossarySearch(query);
  const hasTerms = termCount > 0;

  const renderRow = useCallback(
    ({item, index}) => {
      const letter = getLetterAt(index);
      return (
        <TermRow
          entry={item}
          letter={letter}
          isFirstOfLetter={letter !== getLetterAt(index - 1)}
          isLastOfLetter={letter !== getLetterAt(index + 1)}
          queryWords={queryWords}
        />
      );
    },
    [getLetterAt, queryWords],
  );

  return (
    <>
      <ScreenHeader title={t('glossary.title')}>
        {hasTerms && (
          <SearchField
            label={t('glossary.searchLabel', {count: termCount})}
            value={query}
            onChange={setQuery}
          />
        )}
      </ScreenHeader>
      <SearchResultList
        criteria={query}
        data={matches}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>{hasTerms && <LoadFailureNotice />}</View>
        }
        ListEmptyComponent={
          isPending ? null : (
            <GlossaryPlaceholder
              hasTerms={hasTerms}
              onClearSearch={() => setQuery('')}
            />
          )
        }
        ListFooterComponent={
          isPending ? <ListSkeleton label={t('glossary.loading')} /> : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
});
