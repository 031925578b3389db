import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { UnderTabBar } from '../components/layout/column.js';
import { useWideWindow } from '../hooks/useWideWindow.js';
import { useAudience } from './audiences.js';
import FloatingTabBar from './FloatingTabBar.jsx';
import { inFrame } from './ScreenFrame.jsx';
import { tabsFor } from './screenMap.js';

const { Navigator, Screen } = createBottomTabNavigator();

const RoleTabs = () => {
  const tabs = tabsFor(useAudience());
  const narrow = !useWideWindow();
  return (
    <UnderTabBar value={narrow}>
      <Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={inFrame}
        tabBar={({ state, navigation }) =>
          narrow && (
            <FloatingTabBar tabs={tabs} activeIndex={state.index} onOpen={navigation.navigate} />
          )
        }
      >
        {tabs.map(({ name, component }) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    </UnderTabBar>
  );
};

export default RoleTabs;
