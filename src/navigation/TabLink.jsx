import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '../components/ui/index.js';

const TabLink = ({ tab, active, onOpen, style, ...text }) => {
  const { t } = useTranslation();
  const ink = active ? 'deep' : 'secondary';
  return (
    <Tappable role="tab" aria-selected={active} onPress={() => onOpen(tab.name)} style={style}>
      <Icon name={active ? tab.tabIcon : `${tab.tabIcon}-outline`} size={23} color={ink} />
      <Text color={ink} {...text}>
        {t(`common.tabs.${tab.name}`)}
      </Text>
    </Tappable>
  );
};

export default TabLink;
