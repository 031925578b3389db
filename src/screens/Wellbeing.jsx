import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AssessmentList from '../components/assessments/AssessmentList.jsx';
import HelpLink from '../components/crisis/HelpLink.jsx';
import SafetyPlanRow from '../components/crisis/SafetyPlanRow.jsx';
import Screen from '../components/layout/Screen.jsx';
import MoodProgress from '../components/progress/MoodProgress.jsx';
import ScoreProgress from '../components/progress/ScoreProgress.jsx';
import { Menu, MenuRow, Section, Stack } from '../components/ui/index.js';
import PrivateNote from '../components/wellbeing/PrivateNote.jsx';
import RefusedEdits from '../components/wellbeing/RefusedEdits.jsx';
import TodayCheckIn from '../components/wellbeing/TodayCheckIn.jsx';
import { useMood } from '../hooks/useMood.js';
import { useWideWindow } from '../hooks/useWideWindow.js';

/** Two columns in a wide window, and one otherwise. */
const SideBySide = ({ first, children }) => {
  const wide = useWideWindow();
  return (
    <Stack gap="xxl" style={wide && styles.columns}>
      <Stack grow={wide}>{first}</Stack>
      <Stack gap="xxl" grow={wide}>
        {children}
      </Stack>
    </Stack>
  );
};

const Wellbeing = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWideWindow();
  const mood = useMood();
  return (
    <Screen
      title={t('common.tabs.Wellbeing')}
      width={wide ? 'wide' : 'content'}
      actions={<HelpLink />}
    >
      <RefusedEdits />
      <SideBySide first={<TodayCheckIn mood={mood} />}>
        <AssessmentList />
      </SideBySide>
      <SideBySide first={<MoodProgress mood={mood} />}>
        <ScoreProgress />
        <Section title={t('wellbeing.support')}>
          <Menu>
            <SafetyPlanRow />
            <MenuRow
              icon="book-outline"
              label={t('wellbeing.library')}
              hint={t('wellbeing.libraryHint')}
              onPress={() => navigation.navigate('Library')}
            />
          </Menu>
        </Section>
      </SideBySide>
      <PrivateNote />
    </Screen>
  );
};

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });

export default Wellbeing;
