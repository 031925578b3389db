import { Skeleton } from '../ui/index.js';
import LoadFailure from './LoadFailure.jsx';
import Missing from './Missing.jsx';

/** Calls `children(data)` once the query has any, even from the cache; until then, says why not. */
const Loaded = ({ query, skeleton = <Skeleton />, children }) => {
  // A cached copy of something that no longer exists would mislead.
  if (query.error?.status === 404) return <Missing />;
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure query={query} /> : skeleton;
};

export default Loaded;
