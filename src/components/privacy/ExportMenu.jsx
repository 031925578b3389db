import { useTranslation } from 'react-i18next';
import { useExport } from '../../api/services/privacy.js';
import { useUser } from '../../store/account.js';
import { Menu, MenuRow, Stack, Text } from '../ui/index.js';

const ExportRow = ({ kind, icon }) => {
  const { t } = useTranslation();
  const { mutate, isPending } = useExport(kind);
  return (
    <MenuRow
      icon={icon}
      label={t(`privacy.export.${kind}.label`)}
      hint={t(`privacy.export.${kind}.hint`)}
      endIcon="download-outline"
      busy={isPending}
      onPress={mutate}
    />
  );
};

const ExportMenu = ({ title }) => {
  const { t } = useTranslation();
  const isClient = useUser().role === 'client';
  return (
    <Stack gap="sm">
      <Menu title={title}>
        <ExportRow kind="everything" icon="archive-outline" />
        {isClient && <ExportRow kind="mood" icon="happy-outline" />}
        {isClient && <ExportRow kind="scores" icon="clipboard-outline" />}
      </Menu>
      <Text variant="caption" color="secondary">
        {t('privacy.export.warning')}
      </Text>
    </Stack>
  );
};

export default ExportMenu;
