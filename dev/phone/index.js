import { phonePorts } from '../../native/ports.js';
import { registerPhoneApp } from '../../native/registerPhoneApp.jsx';
import { localPush } from '../standIns/localPush.js';

// Where `npm run dev` listens. Android reaches it through `adb reverse tcp:3000 tcp:3000`.
const DEV_SERVER = 'http://localhost:3000';

registerPhoneApp({ ...phonePorts, serverUrl: phonePorts.serverUrl ?? DEV_SERVER, push: localPush });
