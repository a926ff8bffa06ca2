import { clearTestData, getTestFirestore, selectProjectWithoutTriggers } from '../testFirebase';

selectProjectWithoutTriggers();

beforeEach(clearTestData);

afterAll(() => getTestFirestore().terminate());
