import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import DeleteAnalysisSheet from '../../components/DeleteAnalysisSheet';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import {EMPTY_FILTERS} from '../../domain/history/filters';
import {getMonth} from '../../domain/history/months';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import HistoryList from './HistoryList';
import MonthStatistics from './MonthStatistics';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';

export default function HistoryScreen() {
  const {t} = useTranslation();
  const now = useCurrentTime();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [analysisToDelete, setAnalysisToDelete] = useState(null);

  const changeFilters = useCallback(
    changes => setFilters(previous => ({...previous, ...changes})),
    [],
  );

  const requestDeletion = useCallback(analysis => {
    Keyboard.dismiss();
    setAnalysisToDelete(analysis);
  }, []);

  return (
    <>
      <ScreenHeader title={t('history.title')}>
        {!isKeyboardOpen && (
          <MonthStatistics month={filters.month ?? getMonth(now)} now={now} />
        )}
        <SearchField
          label={t('history.searchLabel')}
          value={filters.query}
          onChange={query => changeFilters({query})}
        />
      </ScreenHeader>
      <HistoryList
        filters={filters}
        now={now}
        onChangeFilters={changeFilters}
        onDelete={requestDeletion}
      />
      <DeleteAnalysisSheet
        analysis={analysisToDelete}
        onClose={() => setAnalysisToDelete(null)}
      />
    </>
  );
}
