import { testKillsWith } from '../support/killSuite.js';

testKillsWith([]);
