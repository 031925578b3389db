import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import RoleTabs from './RoleTabs.jsx';
import { inFrame } from './ScreenFrame.jsx';
import { stackedScreensFor, tabsFor } from './screenMap.js';

const { Navigator, Group, Screen } = createNativeStackNavigator();

/** Holds only the screens of the present audience. An address opened too early resumes after sign-in. */
const ScreenStack = ({ audience, userId }) => (
  <Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={inFrame}
    UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
  >
    <Group navigationKey={userId ?? audience}>
      {tabsFor(audience).length > 0 && <Screen name="Tabs" component={RoleTabs} />}
      {stackedScreensFor(audience).map(({ name, component }) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Group>
  </Navigator>
);

export default memo(ScreenStack);
