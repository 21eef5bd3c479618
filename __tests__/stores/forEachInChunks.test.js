import {act, renderHook} from '@testing-library/react-native';
import {useChunkedFilter} from '../../includes/hooks/useChunkedFilter';
import {forEachInChunks} from '../../includes/stores/forEachInChunks';

const ITEMS = [1, 2, 3, 4, 5];
const ITEM_DURATION_MS = 5;
let clockTime;

function isOddSlowly(item) {
  clockTime += ITEM_DURATION_MS;
  return item % 2 === 1;
}

beforeEach(() => {
  clockTime = 0;
  jest.useFakeTimers();
  jest.spyOn(global.performance, 'now').mockImplementation(() => clockTime);
});

describe('forEachInChunks', () => {
  it('yields when a chunk has used its time', () => {
    const visitItem = jest.fn(isOddSlowly);
    forEachInChunks(ITEMS, visitItem);

    expect(visitItem.mock.calls.flat()).toEqual([1, 2]);
  });

  it('visits every item once, in order', async () => {
    const visitItem = jest.fn(isOddSlowly);
    forEachInChunks(ITEMS, visitItem);
    await jest.runAllTimersAsync();

    expect(visitItem.mock.calls.flat()).toEqual([1, 2, 3, 4, 5]);
  });

  it('starts no chunk after an abort', async () => {
    const visitItem = jest.fn(isOddSlowly);
    const controller = new AbortController();
    forEachInChunks(ITEMS, visitItem, {signal: controller.signal});
    controller.abort();
    await jest.runAllTimersAsync();

    expect(visitItem.mock.calls.flat()).toEqual([1, 2]);
  });
});

describe('useChunkedFilter', () => {
  function renderFilter() {
    return renderHook(
      ({items = ITEMS, predicate = isOddSlowly}) =>
        useChunkedFilter(items, predicate),
      {initialProps: {}},
    );
  }

  const runAllChunks = () => act(() => jest.runAllTimersAsync());

  it('returns the first matches before the rest', () => {
    const {result} = renderFilter();

    expect(result.current).toEqual({matches: [1], isComplete: false});
  });

  it('returns every match at the end', async () => {
    const {result} = renderFilter();
    await runAllChunks();

    expect(result.current).toEqual({matches: [1, 3, 5], isComplete: true});
  });

  it('ignores a slower, earlier predicate', async () => {
    const {result, rerender} = renderFilter();
    rerender({predicate: item => item === 4});
    await runAllChunks();

    expect(result.current).toEqual({matches: [4], isComplete: true});
  });

  it('does not shorten the list while it filters changed items', async () => {
    const {result, rerender} = renderFilter();
    await runAllChunks();
    rerender({items: [...ITEMS, 7]});

    expect(result.current).toEqual({matches: [1, 3, 5], isComplete: false});
  });
});
