import { useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useRoutes.js';
import { useTitleFocus } from '../../hooks/useTitleFocus.js';
import { HEADER_HEIGHT, space, themedStyles } from '../../theme/index.js';
import { IconButton, Row, Stack, Text } from '../ui/index.js';
import { columnStyle } from './column.js';
import OfflineStrip from './OfflineStrip.jsx';

/** `overline` is a small line above the title; `leading` and `actions` stand beside it. */
const ScreenHeader = ({ title, overline, leading, actions, onBack, width }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useRoute();
  const goBack = useGoBack();
  const outermost = useNavigationState(
    state => state.type === 'tab' || state.routeNames[0] === name,
  );
  return (
    <>
      <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
        <Row style={[columnStyle(width), styles.row]}>
          {!outermost && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? goBack} />
          )}
          {leading}
          <Row gap="sm" grow wrap>
            <Stack gap="none" atLeast={96}>
              {overline && (
                <Text variant="small" color="secondary">
                  {overline}
                </Text>
              )}
              <Text
                ref={useTitleFocus()}
                tabIndex={-1}
                variant={outermost ? 'heading' : 'subheading'}
                heading={1}
                numberOfLines={2}
              >
                {title}
              </Text>
            </Stack>
            {actions && <Row gap="sm">{actions}</Row>}
          </Row>
        </Row>
      </View>
      <OfflineStrip />
    </>
  );
};

const useStyles = themedStyles(colors => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.card },
  row: { minHeight: HEADER_HEIGHT, paddingVertical: space.sm },
}));

export default ScreenHeader;
