import { checks } from '@leads/acceptance/checks/checks';
import { phoneDriver } from './phone-driver';
import { withServer } from './server';

const server = withServer();

test.each(Object.entries(checks))('%s', (_, check) => check(phoneDriver(), server));
