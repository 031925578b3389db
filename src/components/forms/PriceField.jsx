import { useInstallation } from '../../api/services/installation.js';
import TextField from './TextField.jsx';

/** Holds the text as typed: read it with the `typedPrice` schema. */
const PriceField = ({ label, ...field }) => {
  const currency = useInstallation().data?.currency;
  return (
    <TextField
      label={currency ? `${label} (${currency})` : label}
      inputMode="decimal"
      autoCorrect={false}
      {...field}
    />
  );
};

export default PriceField;
