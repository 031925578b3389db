import helmet from 'helmet';

export const securityHeaders = ({ publicUrl }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The browser itself then holds the app to contacting no host but ours.
        'font-src': ["'self'"],
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        'frame-src': ['blob:'],
        'frame-ancestors': ["'none'"],
        // react-native-web writes its style sheet at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
