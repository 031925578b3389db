import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { createRoot } from 'react-dom/client';
import App from '../src/App.jsx';
import { i18n } from '../src/config/i18n.js';
import './fonts.css';
import './page.css';

export const openBrowserApp = ports => {
  document.fonts.add(new FontFace('Ionicons', `url(${iconFont})`, { display: 'block' }));
  i18n.on('languageChanged', language => (document.documentElement.lang = language));
  createRoot(document.getElementById('root')).render(<App ports={ports} />);
};
