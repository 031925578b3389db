import { SPECIALTIES } from '@alento/domain/vocabulary.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useSearchText } from '../useSearchText.js';

const onlySpecialty = specialty => ({
  specialty: SPECIALTIES.includes(specialty) ? [specialty] : [],
});

/** Find's search and filters. Arriving with a `specialty` parameter starts over from that one. */
export const useFindFilters = () => {
  const navigation = useNavigation();
  const arrivedWith = useRoute().params?.specialty;
  const [filters, setFilters] = useState(() => onlySpecialty(arrivedWith));
  const search = useSearchText();
  const { setText } = search;

  useEffect(() => {
    if (!arrivedWith) return;
    setFilters(onlySpecialty(arrivedWith));
    setText('');
    // What troubles someone should not stay in the address bar.
    navigation.setParams({ specialty: undefined });
  }, [arrivedWith, navigation, setText]);

  return {
    search,
    filters,
    // The sheet closes first, and the list follows.
    change: changes => startTransition(() => setFilters(current => ({ ...current, ...changes }))),
    swapSearchFor: specialty => {
      setFilters(current => ({ ...current, specialty: [...current.specialty, specialty] }));
      setText('');
    },
    clear: () => {
      setFilters({ specialty: [] });
      setText('');
    },
  };
};
