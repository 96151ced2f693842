import type { ErrorCode } from '@kinkeli/core';
import type { ScheduleRow } from '../store/tables/schedules';
import type { Books } from '../store/unit-of-work';

export const markFailed = (books: Books, schedule: ScheduleRow, errorCode: ErrorCode): ScheduleRow =>
  books.schedules.change(schedule, { status: 'failed', errorCode, dueAt: null });
