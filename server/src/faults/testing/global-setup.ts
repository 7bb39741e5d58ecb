import { buildServer } from '../../testing/global-setup';
import { createSite } from './site';
import { beginStory } from './story';

/** Tells the story once with no fault, for every test to compare its own ending with. */
export default async function setUp(project) {
  buildServer(project);
  const endings = [];
  try {
    const site = await createSite((ending) => endings.unshift(ending));
    await site.serve();
    project.provide('undisturbed', await (await beginStory(site)).finish());
  } finally {
    for (const ending of endings) await ending();
  }
}
