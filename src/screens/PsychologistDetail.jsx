import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePsychologist } from '../api/services/psychologists.js';
import BookingObstacle from '../components/booking/BookingObstacle.jsx';
import PsychologistAbout from '../components/booking/PsychologistAbout.jsx';
import PsychologistIntro from '../components/booking/PsychologistIntro.jsx';
import TimePicker from '../components/booking/TimePicker.jsx';
import Columns from '../components/layout/Columns.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Skeleton } from '../components/ui/index.js';
import { useWideWindow } from '../hooks/useWideWindow.js';

const PsychologistDetail = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const psychologistQuery = usePsychologist(params.id);
  const narrow = !useWideWindow();
  const scroller = useRef(null);
  // Someone who came to book again need not scroll past a bio that they know.
  const timesFirst = narrow && params.show === 'times';
  const confirm = ({ startsAt }) =>
    navigation.navigate('ConfirmBooking', { id: params.id, startsAt });

  const showTimes = narrow && !timesFirst && (
    <Button
      icon="calendar-outline"
      label={t('booking.detail.seeTimes')}
      onPress={() => scroller.current.scrollToEnd({ animated: false })}
    />
  );

  return (
    <Screen width="wide" title={t('booking.detail.title')} scrollRef={scroller}>
      <Loaded query={psychologistQuery} skeleton={<Skeleton height={200} />}>
        {psychologist => (
          <Columns
            first={
              <>
                <PsychologistIntro psychologist={psychologist}>{showTimes}</PsychologistIntro>
                {!timesFirst && <PsychologistAbout psychologist={psychologist} />}
              </>
            }
            second={
              <>
                <BookingObstacle psychologistId={psychologist.id} />
                <TimePicker
                  psychologistId={psychologist.id}
                  closedToNewClients={!psychologist.acceptingNewClients}
                  onPick={confirm}
                />
                {timesFirst && <PsychologistAbout psychologist={psychologist} />}
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default PsychologistDetail;
