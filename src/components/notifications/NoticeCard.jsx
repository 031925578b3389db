import { localDate } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { kindOf } from '../../config/noticeKinds.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNoticeWords } from '../../hooks/notifications/useNoticeWords.js';
import { targetOf, useOpenNotice } from '../../hooks/notifications/useOpenNotice.js';
import { space, themedStyles } from '../../theme/index.js';
import { Card, IconDisc, Row, Stack, Text } from '../ui/index.js';

const STRIPE = 4;

const NoticeCard = ({ notice, isNew, today }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenNotice();
  const { title, body } = useNoticeWords()(notice);
  const { icon, tone } = kindOf(notice);
  const received =
    localDate(notice.createdAt, format.timeZone) === today
      ? t('notifications.todayAt', { time: format.time(notice.createdAt) })
      : format.instant(notice.createdAt, 'dayMonth');
  return (
    <Card compact style={isNew && styles.striped} onPress={() => open(targetOf(notice))}>
      <Row align="flex-start">
        <IconDisc icon={icon} tone={tone} size={44} />
        <Stack gap="xs" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{body}</Text>
          <Row gap="sm">
            {isNew && (
              <Text variant="label" color="link">
                {t('notifications.new')}
              </Text>
            )}
            <Text variant="caption" color="secondary">
              {received}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  striped: {
    borderLeftWidth: STRIPE,
    borderLeftColor: colors.primary,
    paddingLeft: space.lg + 1 - STRIPE,
  },
}));

export default NoticeCard;
