// Jest loads the whole app afresh for each test file, which takes seconds. So this is the only one.
import { moveClockBy, PHONE_TIME } from '../support/phone-clock';
import './native/install';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import Toast from 'react-native-toast-message';
import './controls';
import { useServer } from './server';

moveClockBy(PHONE_TIME - Date.now());
// React records a stack for each element, and Jest's limit makes that a hundred frames.
Error.stackTraceLimit = 10;
// React Native's preset makes this a mock, which remembers each of React's calls.
performance.now = Date.now;

describe.each(readdirSync(join(__dirname, 'flows')).map((file) => parse(file).name))('%s:', (name) => {
  useServer();
  afterEach(() => {
    jest.useRealTimers();
    // Or the next test's app would take it over.
    Toast.hide();
  });
  require(`./flows/${name}`);
});
