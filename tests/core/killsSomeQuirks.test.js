import { testKills } from '../support/killSuite.js';

// A kill after a read leaves the phone as a kill after the call before it, so these skip the reads.
const changesSomething = (name) => !/^(get|has|can|is|will|multiGet)(?![a-z])/.test(name);

for (const quirks of [
  ['silentTurnsDndOn'],
  ['linkedRing'],
  ['globalDnd'],
  ['silentTurnsDndOn', 'linkedRing'],
  ['silentTurnsDndOn', 'globalDnd'],
  ['linkedRing', 'globalDnd'],
])
  testKills(quirks, changesSomething);
