import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, themedStyles } from '../../theme/index.js';
import { Button, Placeholder } from '../ui/index.js';

const Apology = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <View role="alert" style={useStyles().page}>
      <Placeholder icon="leaf-outline" title={t('common.crashTitle')} hint={t('common.crashHint')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </Placeholder>
    </View>
  );
};

/** Shows an apology in place of children that failed to render. React has logged the error. */
class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { onRetry = () => this.setState({ crashed: false }), children } = this.props;
    return this.state.crashed ? <Apology onRetry={onRetry} /> : children;
  }
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, justifyContent: 'center', padding: GUTTER, backgroundColor: colors.page },
}));

export default CrashGuard;
