import { phonePorts } from './native/ports.js';
import { registerPhoneApp } from './native/registerPhoneApp.jsx';

registerPhoneApp(phonePorts);
