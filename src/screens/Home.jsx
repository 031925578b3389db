import ZoneOffer from '../components/accounts/ZoneOffer.jsx';
import Recommended from '../components/content/Recommended.jsx';
import HelpLink from '../components/crisis/HelpLink.jsx';
import Concerns from '../components/home/Concerns.jsx';
import SessionsAhead from '../components/home/SessionsAhead.jsx';
import Columns from '../components/layout/Columns.jsx';
import Screen from '../components/layout/Screen.jsx';
import InboxBell from '../components/notifications/InboxBell.jsx';
import { Avatar } from '../components/ui/index.js';
import MoodPrompt from '../components/wellbeing/MoodPrompt.jsx';
import { useGreeting } from '../hooks/useGreeting.js';
import { useUser } from '../store/account.js';

const Home = () => {
  const { displayName } = useUser();
  return (
    <Screen
      width="wide"
      overline={useGreeting()}
      title={displayName}
      actions={<InboxBell />}
      leading={<Avatar name={displayName} size={44} />}
    >
      <ZoneOffer />
      <Columns
        first={<SessionsAhead />}
        second={
          <>
            <MoodPrompt />
            <HelpLink />
            <Concerns />
          </>
        }
      />
      <Recommended />
    </Screen>
  );
};

export default Home;
