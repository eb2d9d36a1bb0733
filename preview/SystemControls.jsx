import { playPurchase } from '../device/simulated/playStore.js';

const ACCESS_NAMES = {
  policy: 'Do Not Disturb access',
  exactAlarms: 'Exact alarms',
  notifications: 'Notifications',
  overlay: 'Display over other apps',
  hibernates: 'Pause app activity if unused',
};

function Tick({ name, checked, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={(event) => onChange(event.target.checked)}
      />
      {name}
    </label>
  );
}

export function SystemControls({ phone }) {
  const { state } = phone;

  return (
    <section>
      <h2>Android’s settings</h2>
      {state.lastOpened && <p role="status">The app opened “{state.lastOpened}”.</p>}
      {Object.entries(ACCESS_NAMES).map(([name, title]) => (
        <Tick
          key={name}
          name={title}
          checked={state.access[name]}
          onChange={(on) => phone.setAccess(name, on)}
        />
      ))}
      <Tick
        name="Your own Do Not Disturb"
        checked={state.audio.dnd.user !== 'off'}
        onChange={(on) => phone.setByHand({ dnd: on ? 'priority' : 'off' })}
      />
      <Tick name="Online" checked={state.online} onChange={phone.setOnline} />
      <Tick
        name="Play account owns Premium"
        checked={state.play.purchase !== null}
        onChange={(on) => phone.setPurchase(on ? playPurchase(state.now) : null)}
      />
    </section>
  );
}
