import {
  buildAnalysisPredicate,
  EMPTY_FILTERS,
} from '../../../includes/domain/history/filters';
import {
  countByCategory,
  listMonths,
} from '../../../includes/domain/history/months';
import {createSearchIndex} from '../../../includes/domain/history/searchIndex';

function buildRecord(id, localTime, fields) {
  const createdAt = new Date(localTime).toISOString();
  return {
    id,
    createdAt,
    category: 'document',
    title: '',
    summary: '',
    fullText: '',
    bodyJson: '{"glossaryTerms":[]}',
    deadlines: [],
    ...fields,
  };
}

const ANALYSES = [
  buildRecord('dueToday', '2027-01-05T12:00', {
    title: 'Electricity',
    summary: 'Overdue',
    fullText: 'Mahngebühr',
    deadlines: [{state: 'detected', dueDate: '2027-01-10'}],
  }),
  // Still December in UTC.
  buildRecord('newYear', '2027-01-01T00:00', {category: 'wine'}),
  buildRecord('expired', '2026-12-31T23:59', {
    title: 'Electricity',
    deadlines: [{state: 'detected', dueDate: '2027-01-09'}],
  }),
  buildRecord('dismissed', '2026-12-01T12:00', {
    deadlines: [{state: 'dismissed', dueDate: '2027-02-01'}],
  }),
  buildRecord('unknown', '2026-10-31T23:30', {category: 'unknown'}),
];

function listMatchingIds(filters, searchIndex = createSearchIndex()) {
  const predicate = buildAnalysisPredicate(
    {...EMPTY_FILTERS, ...filters},
    {searchIndex, now: new Date('2027-01-10T23:00')},
  );
  return ANALYSES.filter(predicate).map(({id}) => id);
}

describe('filters', () => {
  it('finds words across title, summary and full text', () => {
    expect(listMatchingIds({query: ' gebuhr OVERDUE  electric'})).toEqual([
      'dueToday',
    ]);
  });

  it('requires every word', () => {
    expect(listMatchingIds({query: 'electricity water'})).toEqual([]);
  });

  it('finds records that are not indexed yet', () => {
    const searchIndex = createSearchIndex();
    searchIndex.indexAnalysis(ANALYSES[0]);

    expect(listMatchingIds({query: 'electricity'}, searchIndex)).toEqual([
      'dueToday',
      'expired',
    ]);
  });

  it('selects a month in local time', () => {
    expect(listMatchingIds({month: '2026-12-01'})).toEqual([
      'expired',
      'dismissed',
    ]);
  });

  it('treats expired and dismissed deadlines as closed', () => {
    expect(listMatchingIds({hasOpenDeadline: true})).toEqual(['dueToday']);
  });

  it('combines filters', () => {
    expect(
      listMatchingIds({category: 'document', month: '2027-01-01'}),
    ).toEqual(['dueToday']);
  });
});

describe('months', () => {
  it('lists the months that have an analysis', () => {
    expect(listMonths(ANALYSES)).toEqual([
      '2027-01-01',
      '2026-12-01',
      '2026-10-01',
    ]);
  });

  it('counts the seven categories in local time', () => {
    expect(
      countByCategory(ANALYSES, '2027-01-01').map(({count}) => count),
    ).toEqual([1, 0, 0, 0, 1, 0, 0]);
  });

  it('adds an eighth count for unknown results', () => {
    expect(countByCategory(ANALYSES, '2026-10-01')[7]).toEqual({
      category: 'unknown',
      count: 1,
    });
  });
});
