import { Component } from 'react';
import CrashNotice from './CrashNotice.js';

/** Catches a failed render, hands the error to `onError`, and offers to start over. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
