import {useServices} from '../../hooks/useServices';
import {isCountryCode} from '../../i18n/countries';

/** The initial values of ProfileFields. The phone's region can be a non-country, such as 419. */
export function useProfileDefaults() {
  const countryCode = useServices().locale.getCountryCode();
  return {
    displayName: '',
    countryCode: isCountryCode(countryCode) ? countryCode : '',
    hasConsented: false,
  };
}
