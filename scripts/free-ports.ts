import { freePort } from '@leads/contract/testing/free-port';

const length = Number(process.argv[2]);
console.log((await Promise.all(Array.from({ length }, freePort))).join(' '));
