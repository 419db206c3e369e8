import { configureGlobal } from 'fast-check';
import { format } from 'node:util';

configureGlobal({ seed: 150 });

// A test fails when it logs a warning or an error.
const loggedMessages = [];
console.warn = console.error = (...values) => loggedMessages.push(format(...values));

afterEach(() => {
  expect(loggedMessages.splice(0)).toEqual([]);
});
