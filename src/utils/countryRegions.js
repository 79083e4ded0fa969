// Each entry is [lat, lon, radiusKilometers], derived from world-countries 5.1.0 (ODbL 1.0).
import COUNTRY_CENTERS from '../assets/countryCenters.json';
import {getRegionAround} from './coordinates';

const WORLD_CENTER = [20, 0, 5000];

/** Returns the map region of a country, or of the world for an unknown countryCode. */
export function getCountryRegion(countryCode) {
  const [lat, lon, radiusKilometers] =
    COUNTRY_CENTERS[countryCode] ?? WORLD_CENTER;
  return getRegionAround({lat, lon}, radiusKilometers * 1000);
}
