import './disableMetadataLookup';
import './disableKeepAlive';

import { createFunctions } from '@reefcall/functions/createFunctions';
import { initializeApp } from 'firebase-admin/app';

import { createDevServerServices } from '../fakes/createDevServerServices';

module.exports = createFunctions(createDevServerServices(initializeApp()));
