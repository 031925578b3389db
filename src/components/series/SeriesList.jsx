import { useOpenSeries } from '../../api/services/series.js';
import { Grid, Section } from '../ui/index.js';
import SeriesCard from './SeriesCard.jsx';

/** The user's open series, or those of one `status`. Nothing when there are none. */
const SeriesList = ({ status, columns = 1, ...section }) => {
  const { data: open = [] } = useOpenSeries();
  const listed = open.filter(series => !status || series.status === status);
  if (listed.length === 0) return null;
  return (
    <Section {...section}>
      <Grid columns={columns} gap="md">
        {listed.map(series => (
          <SeriesCard key={series.id} series={series} />
        ))}
      </Grid>
    </Section>
  );
};

export default SeriesList;
