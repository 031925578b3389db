import { countryOfZone, isPlace } from '@alento/domain/countryOfZone.js';
import { CRISIS_LINES } from '@alento/domain/crisisLines.js';
import { deviceZone } from '@alento/domain/time.js';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useUser } from './account.js';

export const ELSEWHERE = 'elsewhere';

// In memory only: a stored choice would follow someone abroad, and show that they looked for help.
const useChoice = create(() => ({ country: null }));

export const chooseHelpCountry = country => useChoice.setState({ country });

// A number must work where the phone is, so the device's zone comes before the profile's.
const likelyCountry = profileZone => {
  const here = deviceZone();
  const country = countryOfZone(isPlace(here) ? here : (profileZone ?? here));
  return country in CRISIS_LINES ? country : ELSEWHERE;
};

/** A key of CRISIS_LINES, or ELSEWHERE. */
export const useHelpCountry = () => {
  const profileZone = useUser()?.timeZone;
  const likely = useMemo(() => likelyCountry(profileZone), [profileZone]);
  return useChoice(choice => choice.country) ?? likely;
};
