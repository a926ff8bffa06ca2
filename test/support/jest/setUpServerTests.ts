import { clearTestData, getTestFirestore, selectProjectWithoutTriggers } from '../testFirebase';
import { retryClosedTransactions } from './retryClosedTransactions';

selectProjectWithoutTriggers();
retryClosedTransactions(getTestFirestore());
// firebase-admin formats a stack trace for each request. Jest raises V8's limit to 100 frames.
Error.stackTraceLimit = 10;

beforeEach(clearTestData);

afterAll(() => getTestFirestore().terminate());
