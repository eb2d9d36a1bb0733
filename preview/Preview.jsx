import './preview.css';
import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { App } from '../app/App.jsx';
import { PhonePanel } from './PhonePanel.jsx';
import { startPreviewPhone } from './previewPhone.js';

const { phone, changes, reset } = startPreviewPhone();
const SteadyApp = memo(App);

/** The app on a simulated phone, beside a panel that plays Android's part. */
export function Preview() {
  useStore(changes);
  const [panelIsOpen, setPanelIsOpen] = useState(false);
  const running = phone.running();

  return (
    <div className="preview">
      <button
        className="preview-toggle"
        aria-expanded={panelIsOpen}
        onClick={() => setPanelIsOpen(!panelIsOpen)}
      >
        {panelIsOpen ? 'Back to the app' : 'Simulated phone'}
        {!panelIsOpen && phone.state.lastOpened && ': answer here'}
      </button>
      <main className="preview-phone">
        {running?.inFront ? (
          <SteadyApp app={running.app} />
        ) : (
          <div className="preview-closed">
            <p>The app is closed. Its schedules still run.</p>
            <button onClick={phone.show}>Open the app</button>
          </div>
        )}
      </main>
      <PhonePanel phone={phone} isOpen={panelIsOpen} onReset={reset} />
    </div>
  );
}
