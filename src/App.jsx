import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient.js';
import CrashGuard from './components/layout/CrashGuard.jsx';
import CrashNotice from './components/layout/CrashNotice.jsx';
import Navigation from './navigation/Navigation.jsx';
import { startApp } from './startApp.js';
import { ColorScheme } from './theme/index.js';

/** Null while the app is starting, then `{ error }` or `{}`. */
const useStart = (ports, onShown) => {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    const { restored, stop } = startApp(ports);
    restored
      .then(
        () => setOutcome({}),
        error => setOutcome({ error }),
      )
      .then(onShown);
    return stop;
  }, [ports, onShown]);
  return outcome;
};

const Started = ({ error }) => {
  if (error) throw error;
  return <Navigation />;
};

const App = ({ ports, onShown, windowMetrics = initialWindowMetrics }) => {
  const scheme = useColorScheme();
  const outcome = useStart(ports, onShown);
  return (
    <ColorScheme value={scheme}>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <QueryClientProvider client={queryClient}>
          <CrashGuard Fallback={CrashNotice}>{outcome && <Started {...outcome} />}</CrashGuard>
        </QueryClientProvider>
      </SafeAreaProvider>
    </ColorScheme>
  );
};

export default App;
