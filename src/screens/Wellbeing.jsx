import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AssessmentList from '../components/assessments/AssessmentList.jsx';
import HelpLink from '../components/crisis/HelpLink.jsx';
import SafetyPlanRow from '../components/crisis/SafetyPlanRow.jsx';
import Columns from '../components/layout/Columns.jsx';
import Screen from '../components/layout/Screen.jsx';
import MoodProgress from '../components/progress/MoodProgress.jsx';
import ScoreProgress from '../components/progress/ScoreProgress.jsx';
import { Menu, MenuRow, Section } from '../components/ui/index.js';
import PrivateNote from '../components/wellbeing/PrivateNote.jsx';
import RefusedEdits from '../components/wellbeing/RefusedEdits.jsx';
import TodayCheckIn from '../components/wellbeing/TodayCheckIn.jsx';
import { useMood } from '../hooks/wellbeing/useMood.js';

const MoreSupport = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('wellbeing.support')}>
      <Menu>
        <SafetyPlanRow />
        <MenuRow
          icon="book-outline"
          label={t('content.library.title')}
          hint={t('wellbeing.libraryHint')}
          onPress={() => navigation.navigate('Library')}
        />
      </Menu>
    </Section>
  );
};

const Wellbeing = () => {
  const { t } = useTranslation();
  const mood = useMood();
  return (
    <Screen title={t('common.tabs.Wellbeing')} width="wide" actions={<HelpLink />}>
      <RefusedEdits />
      <Columns first={<TodayCheckIn mood={mood} />} second={<AssessmentList />} />
      <Columns
        first={<MoodProgress mood={mood} />}
        second={
          <>
            <ScoreProgress />
            <MoreSupport />
          </>
        }
      />
      <PrivateNote />
    </Screen>
  );
};

export default Wellbeing;
