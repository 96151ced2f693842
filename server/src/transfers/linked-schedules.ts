import type { ErrorCode } from '@kinkeli/core';
import type { ScheduleRow } from '../store/tables/schedules';
import type { UnitOfWork } from '../store/unit-of-work';

export const markFailed = (work: UnitOfWork, schedule: ScheduleRow, errorCode: ErrorCode): ScheduleRow =>
  work.schedules.change(schedule, { status: 'failed', errorCode, dueAt: null });
