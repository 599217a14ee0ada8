import {Component} from 'react';

import RecoveryView from './RecoveryView';

/** After a render error, offers to run `onRecover` and mount the children again. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  recover = async () => {
    await this.props.onRecover?.();
    this.setState({hasError: false});
  };

  render() {
    return this.state.hasError ? (
      <RecoveryView onRetry={this.recover} />
    ) : (
      this.props.children
    );
  }
}
