import { lockDirectory } from '../directory-lock';

// A process that tries to lock each directory that it is sent, and never unlocks.
process.on('message', (directory: string) => {
  lockDirectory(directory).then(
    () => process.send('locked'),
    ({ code }) => process.send(code),
  );
});
process.send('ready');
