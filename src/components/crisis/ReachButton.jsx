import { dialledForm } from '@alento/domain/schemas/safetyPlan.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Button, Callout, Stack } from '../ui/index.js';

const BODY_PARAMETER = Platform.select({ ios: '&body=', default: '?body=' });

export const callLink = phone => `tel:${dialledForm(phone)}`;
export const textLink = (phone, body) =>
  `sms:${dialledForm(phone)}${body ? BODY_PARAMETER + body : ''}`;

/** Opens the dialler, messages or a browser. A device that cannot is told to use `address` by hand. */
const ReachButton = ({ link, address, ...button }) => {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const open = () => Linking.openURL(link).catch(() => setFailed(true));
  return (
    <Stack gap="sm" style={styles.spread}>
      <Button onPress={open} {...button} />
      {failed && <Callout tone="danger" message={t('wellbeing.help.cannotOpen', { address })} />}
    </Stack>
  );
};

const styles = StyleSheet.create({ spread: { flexGrow: 1, maxWidth: '100%' } });

export default ReachButton;
