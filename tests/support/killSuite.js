import { disturbEveryCall, withQuirks } from './disturb.js';
import { SCENARIOS } from './world.js';

function dieAfter(phone, perform) {
  perform();
  // An inexact alarm may not start the service, so there only Android's restart can bring it back.
  phone.kill({ restartService: !phone.state.access.exactAlarms });
}

/** The suite is split by quirks over several files so that Jest can run them side by side. */
export function testKillsWith(quirks) {
  describe.each([[quirks], [[...quirks, 'linkedRing']]])('with quirks %j', (all) => {
    test.each(SCENARIOS)('%s ends the same wherever the process is killed', async (_, scenario) => {
      const { faults, differences } = await disturbEveryCall(
        withQuirks(scenario, all),
        () => true,
        dieAfter,
      );
      expect(faults).toBeGreaterThan(10);
      expect(differences.slice(0, 3)).toEqual([]);
    });
  });
}
