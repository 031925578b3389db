import { deskRoutes } from './deskRoutes.js';
import { libraryRoutes, savedRoutes } from './routes.js';
import { deliverStarterLibrary } from './starter/deliverStarterLibrary.js';
import { dropAbandonedUploads } from './videoUpload.js';

const routes = (router, services) => {
  libraryRoutes(router, services);
  savedRoutes(router, services);
  deskRoutes(router, services);
};

export default { routes, prepare: deliverStarterLibrary, sweeps: [dropAbandonedUploads] };
