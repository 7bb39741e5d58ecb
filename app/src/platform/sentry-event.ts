import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE = /^app:\/\/\/[\w.-]+\.(js|jsbundle|bundle)$/;
const IDENTIFIER = /^[\w$.]+$/;

function allowedException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  // A stack begins with the message, whose lines can be taken for frames.
  const isCode = (name = ''): boolean => IDENTIFIER.test(name) && !value.includes(name);
  const allowedFrame = ({ filename, lineno, colno, function: name }: StackFrame): StackFrame => ({
    filename,
    lineno,
    colno,
    function: isCode(name) ? name : '?',
  });
  const frames = stacktrace?.frames?.filter(
    ({ filename = '', lineno }) => lineno && BUNDLE.test(filename),
  );
  return {
    type: isCode(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames: frames.map(allowedFrame) },
  };
}

/** All that a report may hold. An error's message is left out, since it can quote anything. */
export function allowedParts(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk },
    tags: { screen: event.tags?.screen, system: Platform.OS },
    exception: { values: event.exception?.values?.map(allowedException) },
  };
}
