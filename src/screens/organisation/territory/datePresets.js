import {getDayId} from '@tidypin/domain';

// Each preset returns [start, end] from the parts of today's date. Date.UTC carries overflow.
const PRESETS = {
  last7Days: (year, month, day) => [
    Date.UTC(year, month, day - 6),
    Date.UTC(year, month, day),
  ],
  last30Days: (year, month, day) => [
    Date.UTC(year, month, day - 29),
    Date.UTC(year, month, day),
  ],
  lastMonth: (year, month) => [
    Date.UTC(year, month - 1, 1),
    Date.UTC(year, month, 0),
  ],
  last12Months: (year, month, day) => [
    Date.UTC(year, month, day - 364),
    Date.UTC(year, month, day),
  ],
};

export const DATE_PRESET_NAMES = Object.keys(PRESETS);

/** The server counts UTC days, so a range ends on today's UTC date and includes a report made now. */
export function getPresetDateRange(name, now) {
  const [startDate, endDate] = PRESETS[name](
    now.getUTCFullYear(),
    now.getUTCMonth(),
    now.getUTCDate(),
  ).map(getDayId);
  return {startDate, endDate};
}
