import type { OtherTabs } from './other-tabs';

const channel = new BroadcastChannel('stored-changes');

export const otherTabs: OtherTabs = {
  tell: (subject) => channel.postMessage(subject),
  watch(subject, onChange) {
    const listening = new AbortController();
    channel.addEventListener('message', ({ data }) => data === subject && onChange(), listening);
    return () => listening.abort();
  },
};
