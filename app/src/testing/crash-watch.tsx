import { Component, type PropsWithChildren } from 'react';

const crashes = [];

// The app's own error boundaries pass on what they catch.
ErrorUtils.setGlobalHandler((error) => crashes.push(error));

/** For a test that expects some. */
export const takeCrashes = () => crashes.splice(0);

// The test renderer only warns of a crash, and a test that has seen what it wanted would pass.
afterEach(() => {
  const [crash] = takeCrashes();
  if (crash) throw crash;
});

/** Fails the current test if anything below it throws. */
export class CrashWatch extends Component<PropsWithChildren> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error) {
    crashes.push(error);
  }

  override render() {
    return this.state.hasCrashed ? null : this.props.children;
  }
}
