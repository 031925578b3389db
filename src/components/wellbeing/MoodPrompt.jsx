import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useToday } from '../../hooks/useFormat.js';
import { useMood, useSavedMessage } from '../../hooks/wellbeing/useMood.js';
import { Button, Card, Stack, Text } from '../ui/index.js';
import FacePicker from './FacePicker.jsx';

/** Records today's score in one tap. It then stays, for a slip or a note, until Home is left. */
const MoodPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const mood = useMood();
  const entry = mood.entryOn(today);
  const [answeredHere, setAnsweredHere] = useState(false);
  useFocusEffect(useCallback(() => () => setAnsweredHere(false), []));

  const savedMessage = useSavedMessage();
  useAnnouncement(answeredHere && entry && savedMessage);

  const record = score => {
    setAnsweredHere(true);
    mood.save(today, { ...entry, score }).catch(showError);
  };

  if (!mood.ready || (entry && !answeredHere)) return null;
  return (
    <Card compact>
      <Stack gap="xs">
        <Text variant="subheading" heading={2}>
          {t('wellbeing.mood.askToday')}
        </Text>
        <Text role="status" variant="small" color={entry ? 'success' : 'secondary'}>
          {entry ? savedMessage : t('wellbeing.mood.oneTap')}
        </Text>
      </Stack>
      <FacePicker label={t('wellbeing.mood.askToday')} value={entry?.score} onChange={record} />
      {entry && (
        <Button
          small
          variant="tinted"
          icon="create-outline"
          label={t('wellbeing.mood.addDetail')}
          onPress={() => navigation.navigate('CheckIn', { date: today })}
        />
      )}
    </Card>
  );
};

export default MoodPrompt;
