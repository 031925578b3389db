import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurtain } from '../../store/curtain.js';
import { useLock } from '../../store/lock.js';
import { themedStyles } from '../../theme/index.js';
import { onDemand } from '../layout/onDemand.js';
import { Logo, Stack } from '../ui/index.js';

const Locked = onDemand(() => import('./Locked.jsx'));

const Cover = () => (
  <Stack align="center" justify="center" grow>
    <Logo size={72} withName={false} />
  </Stack>
);

/** Stands in the app's place while it is locked or out of sight. */
const Curtain = () => {
  const styles = useStyles();
  const drawn = useCurtain(curtain => curtain.drawn);
  const asksForPin = useLock(lock => lock.locked && !lock.leftAt);
  return (
    drawn && (
      <View style={[StyleSheet.absoluteFill, styles.curtain]}>
        <Suspense fallback={<Cover />}>{asksForPin ? <Locked /> : <Cover />}</Suspense>
      </View>
    )
  );
};

const useStyles = themedStyles(colors => ({ curtain: { backgroundColor: colors.page } }));

export default Curtain;
