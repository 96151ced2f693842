import { notification } from '../../../test/samples';
import { newsArrived, newsSlice } from './slice';

test.each([
  [false, true],
  [true, false],
])("a security notice that is this phone's own act (%s) gets a toast: %s", (read, toast) => {
  const items = [notification({ type: 'security', event: 'schedule_created', read })];
  const { unannounced } = newsSlice.reducer(undefined, newsArrived({ cursor: 1, items }));
  expect(unannounced !== null).toBe(toast);
});
