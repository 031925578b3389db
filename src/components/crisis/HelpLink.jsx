import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Icon, Tappable, Text } from '../ui/index.js';

const HelpLink = props => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Help')} style={useStyles().pill} {...props}>
      <Icon name="help-buoy-outline" size={18} color="danger" />
      <Text variant="smallStrong" color="danger">
        {t('wellbeing.help.title')}
      </Text>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerTint,
  },
}));

export default HelpLink;
