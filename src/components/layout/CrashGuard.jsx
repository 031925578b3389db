import { Component } from 'react';

/**
 * Shows `Fallback`, if there is one, in place of children that failed to render or whose code could
 * not be fetched. React has logged the error.
 */
class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.crashed) return children;
    return Fallback && <Fallback onRetry={() => this.setState({ crashed: false })} />;
  }
}

export default CrashGuard;
