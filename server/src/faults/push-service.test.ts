import { notificationRoutes } from '@leads/contract/notifications/routes';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createSite } from './testing/site';
import { beginStory } from './testing/story';

test('pushes wait for a service that is down, failing, slow or silent, and each goes once', async () => {
  const site = await createSite(onTestFinished, { retries: false });
  await site.serve();
  const story = await beginStory(site);

  site.expo.outages.push(0, 503, 'silence');
  await story.import();
  for (let outage = 0; outage < 3; outage += 1) {
    await story.idle();
    expect([(await story.status()).pendingPushes, site.expo.requests]).toEqual([1, []]);
    await site.agePushes(2 ** outage);
    await site.runNotifyJob();
  }
  await story.idle();

  const slow = site.expo.holdNext();
  await story.share();
  await slow.arrived;
  await story.note();
  expect((await story.ana.call(notificationRoutes.log, {})).items).toHaveLength(2);
  slow.release();

  expect(await story.finish()).toEqual(inject('undisturbed'));
});
