import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyApplication } from '../../api/services/applications.js';
import { LANGUAGE_NAMES } from '../../config/i18n.js';
import { useFormat } from '../../hooks/useFormat.js';
import { Avatar, Button, Card, Row, Stack, Tag, Text } from '../ui/index.js';

const WithPhoto = props => <Avatar photoUrl={useMyApplication().data?.photoUrl} {...props} />;

const ProfileCard = ({ user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const Portrait = user.role === 'psychologist' ? WithPhoto : Avatar;
  return (
    <Card compact gap="lg">
      <Row wrap>
        <Portrait name={user.displayName} size={56} />
        <Stack gap="none" atLeast={160}>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="small" color="secondary">
            {user.email}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        {user.role !== 'client' && <Tag label={t(`common.roles.${user.role}`)} />}
        <Tag tone="neutral" icon="earth-outline" label={format.zone()} />
        <Tag tone="neutral" icon="language-outline" label={LANGUAGE_NAMES[user.language]} />
      </Row>
      <Button
        small
        variant="tinted"
        icon="create-outline"
        label={t('accounts.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
};

export default ProfileCard;
