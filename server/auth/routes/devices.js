import { deviceSchema } from '@alento/domain/schemas/credentials.js';
import { listOf } from '@alento/domain/schemas/fields.js';
import { anyRole } from '../../http/access.js';
import { answers } from '../../http/contract.js';
import { wholeList } from '../../http/paging.js';
import { listDevices } from '../deviceQueries.js';
import { signOutDevices, signOutListedDevice } from '../signOutDevices.js';

export const deviceRoutes = (router, services) => {
  const { db } = services;

  router.get(
    '/me/devices',
    anyRole,
    answers(200, 'The devices that are signed in', listOf(deviceSchema)),
    async (req, res) => {
      res.json(wholeList(await listDevices(db, req.account.id, req.account.deviceId)));
    },
  );

  router.delete(
    '/me/devices',
    anyRole,
    answers(204, 'Signs out every other device'),
    async (req, res) => {
      const { id, deviceId } = req.account;
      await db.transaction(tx => signOutDevices(services, tx, id, { except: deviceId }));
      res.status(204).end();
    },
  );

  router.delete(
    '/me/devices/:id',
    anyRole,
    answers(204, 'Signs out one device'),
    async (req, res) => {
      await signOutListedDevice(services, req.account.id, req.params.id);
      res.status(204).end();
    },
  );
};
