import { Component } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import EmptyState from './EmptyState';

/** Needs no provider above it. React has already logged whatever it catches. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Apology onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function Apology({ onRetry }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        hint="Everything you saved is still here."
        action={{ title: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
