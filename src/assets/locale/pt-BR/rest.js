import accounts from './accounts.json';
import call from './call.json';
import practice from './practice.json';
import privacy from './privacy.json';
import psychologists from './psychologists.json';

export default { accounts, call, practice, privacy, psychologists };
