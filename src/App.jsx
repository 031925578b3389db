import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient.js';
import CrashGuard from './components/layout/CrashGuard.jsx';
import Navigation from './navigation/Navigation.jsx';
import { startApp } from './startApp.js';
import { ColorScheme } from './theme/index.js';

const Started = ({ ports, onShown, children }) => {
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

  if (outcome?.error) throw outcome.error;
  return outcome && children;
};

const App = ({ ports, onShown, onRestart, windowMetrics = initialWindowMetrics }) => {
  const scheme = useColorScheme();
  return (
    <ColorScheme value={scheme}>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <QueryClientProvider client={queryClient}>
          <CrashGuard onRetry={onRestart}>
            <Started ports={ports} onShown={onShown}>
              <Navigation />
            </Started>
          </CrashGuard>
        </QueryClientProvider>
      </SafeAreaProvider>
    </ColorScheme>
  );
};

export default App;
