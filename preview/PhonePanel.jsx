import { ClockControls } from './ClockControls.jsx';
import { PhoneReadout } from './PhoneReadout.jsx';
import { SystemControls } from './SystemControls.jsx';

export function PhonePanel({ phone, isOpen, onReset }) {
  return (
    <aside className="preview-panel" data-open={isOpen} aria-label="Simulated phone">
      <h1>Simulated phone</h1>
      <PhoneReadout phone={phone} />
      <ClockControls phone={phone} />
      <SystemControls phone={phone} />
      <button onClick={onReset}>Erase the simulated phone</button>
    </aside>
  );
}
