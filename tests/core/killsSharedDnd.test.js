import { testKillsWith } from '../support/killSuite.js';

testKillsWith(['globalDnd']);
