import { describeError } from '../../api/errors.js';
import { Callout } from '../ui/index.js';

const ActionFailure = ({ error }) =>
  error ? <Callout tone="danger" message={describeError(error)} /> : null;

export default ActionFailure;
