import { checkHermesBundles } from './bundles/hermes';
import { checkNativeProjects } from './bundles/native-projects';
import { checkWebEntry } from './bundles/web-entry';
import { run } from './run';

run('npm run --silent build');
checkWebEntry();
checkNativeProjects();
await checkHermesBundles();
