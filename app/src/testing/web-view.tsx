import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Runs no page. A test reads `props.posted`, and answers by firing a `message` event. */
export function WebView({ ref, ...props }) {
  const [posted] = useState([]);
  useImperativeHandle(ref, () => ({ postMessage: (message) => posted.push(message) }));
  return <View {...props} posted={posted} />;
}
