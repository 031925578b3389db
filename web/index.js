import { openBrowserApp } from './openBrowserApp.jsx';
import { browserPorts } from './ports.js';

openBrowserApp(browserPorts);
