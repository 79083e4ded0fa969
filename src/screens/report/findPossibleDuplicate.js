import {DAY_MS} from '@tidypin/domain';
import {sortByDistance} from '../../utils/geoSearch/areas';

export const DUPLICATE_RADIUS_METERS = 10;

function areSetsEqual(firstIds, secondIds) {
  return (
    firstIds.length === secondIds.length &&
    firstIds.every(id => secondIds.includes(id))
  );
}

/** Returns the nearest of the uncleaned `reports` that a new report would repeat, or null. */
export function findPossibleDuplicate(reports, {position, categoryIds, now}) {
  const similarReports = reports.filter(
    report =>
      areSetsEqual(report.categoryIds, categoryIds) &&
      // A queued report has no createdAt.
      now - new Date(report.createdAt ?? report.capturedAt) <= DAY_MS,
  );
  const [nearest] = sortByDistance(similarReports, position);
  return nearest?.distanceMeters <= DUPLICATE_RADIUS_METERS ? nearest : null;
}
