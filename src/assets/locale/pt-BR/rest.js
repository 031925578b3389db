import accounts from './accounts.json';
import practice from './practice.json';
import privacy from './privacy.json';
import psychologists from './psychologists.json';

export default { accounts, practice, privacy, psychologists };
