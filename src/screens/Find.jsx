import { useTranslation } from 'react-i18next';
import { usePsychologists } from '../api/services/psychologists.js';
import ChosenFilters from '../components/find/ChosenFilters.jsx';
import FilterBar from '../components/find/FilterBar.jsx';
import PsychologistCard from '../components/find/PsychologistCard.jsx';
import SpecialtySuggestion from '../components/find/SpecialtySuggestion.jsx';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Placeholder, SearchBox, Skeleton, Text } from '../components/ui/index.js';
import { useFindFilters } from '../hooks/psychologists/useFindFilters.js';
import { useDeferredFocus } from '../hooks/useDeferredFocus.js';
import { useFormat } from '../hooks/useFormat.js';
import { useWideWindow } from '../hooks/useWideWindow.js';

const Find = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { search, filters, change, swapSearchFor, clear } = useFindFilters();
  const wanted = { ...filters, q: search.searched };
  const found = usePsychologists(wanted, { watched: useDeferredFocus() });
  const narrowed = Object.values(wanted)
    .flat()
    .some(value => value !== undefined);

  const header = (
    <>
      <SearchBox
        label={t('psychologists.find.search')}
        value={search.text}
        onChange={search.setText}
      />
      <SpecialtySuggestion
        searched={search.searched}
        chosen={filters.specialty}
        onAccept={swapSearchFor}
      />
      <FilterBar filters={filters} onChange={change} />
      <ChosenFilters filters={filters} onChange={change} onClear={clear} />
      {found.data?.length > 0 && (
        <Text variant="small" color="secondary">
          {t('psychologists.find.order', { zone: format.zone() })}
        </Text>
      )}
    </>
  );

  const empty = narrowed ? (
    <Placeholder role="status" icon="search-outline" title={t('psychologists.find.noMatch')}>
      <Button label={t('psychologists.find.clearFilters')} onPress={clear} />
    </Placeholder>
  ) : (
    <Placeholder
      icon="people-outline"
      title={t('psychologists.find.nobody')}
      hint={t('psychologists.find.nobodyHint')}
    />
  );
  const skeleton = <Skeleton height={180} />;

  return (
    <Screen title={t('psychologists.find.title')} width="wide" scroll={false}>
      <List
        query={found}
        width="wide"
        columns={useWideWindow() ? 2 : 1}
        header={header}
        empty={found.isPlaceholderData ? skeleton : empty}
        skeleton={skeleton}
        renderItem={psychologist => (
          <PsychologistCard
            psychologist={psychologist}
            sought={filters.specialty}
            onPress={() => navigation.navigate('PsychologistDetail', { id: psychologist.id })}
          />
        )}
      />
    </Screen>
  );
};

export default Find;
