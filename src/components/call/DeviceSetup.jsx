import { StyleSheet } from 'react-native';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import Screen from '../layout/Screen.jsx';
import { Card, Row, Stack } from '../ui/index.js';
import DeviceList from './DeviceList.jsx';
import Preview from './Preview.jsx';

/** A screen with one's own picture, the state of each device, `children`, and one `action`. */
const DeviceSetup = ({ title, intro, devices, action, children }) => {
  const details = (
    <>
      <Card compact>
        <DeviceList devices={devices} />
      </Card>
      {children}
    </>
  );

  return useWideWindow() ? (
    <Screen title={title} width="wide">
      <Row align="flex-start" gap="xxl">
        <Stack grow>
          <Preview devices={devices} />
        </Stack>
        <Stack gap="xl" style={styles.beside}>
          {intro}
          {details}
          {action}
        </Stack>
      </Row>
    </Screen>
  ) : (
    <Screen title={title} width="form" footer={action}>
      {intro}
      <Preview devices={devices} />
      {details}
    </Screen>
  );
};

const styles = StyleSheet.create({ beside: { width: 360 } });

export default DeviceSetup;
