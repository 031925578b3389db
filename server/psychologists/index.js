import { applicationRoutes } from './applicationRoutes.js';
import { directoryRoutes } from './directoryRoutes.js';
import { reviewRoutes } from './reviewRoutes.js';

export default {
  routes: (router, services) => {
    directoryRoutes(router, services);
    applicationRoutes(router, services);
    reviewRoutes(router, services);
  },
};
