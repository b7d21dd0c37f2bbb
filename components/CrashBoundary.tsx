import { Component, type ReactNode } from 'react';

interface Props {
  fallback(error: unknown, retry: () => void): ReactNode;
  children: ReactNode;
}

/** React catches a failed render only in a class. */
export default class CrashBoundary extends Component<Props, { crash: { error: unknown } | null }> {
  override state: { crash: { error: unknown } | null } = { crash: null };

  static getDerivedStateFromError(error: unknown) {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    return crash
      ? this.props.fallback(crash.error, () => this.setState({ crash: null }))
      : this.props.children;
  }
}
