import { testKills } from '../support/killSuite.js';

testKills(['silentTurnsDndOn', 'linkedRing', 'globalDnd']);
