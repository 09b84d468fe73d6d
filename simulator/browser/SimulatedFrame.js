import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useEffect, useReducer } from 'react';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import { HOUR, MINUTE } from '../../src/engine';
import './simulatedFrame.css';
import { controls, phoneState } from './simulatedPhone';
import { SystemDialog } from './SystemDialog';

// As on iOS, a tab that is left then takes no keyboard focus.
enableScreens();

const JUMPS = {
  '+15 min': (now) => now + 15 * MINUTE,
  '+1 hour': (now) => now + HOUR,
  '+1 day': (now) => addDays(now, 1).getTime(),
};

function Panel() {
  useStore(phoneState);
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 10_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside className="panel" aria-label="Simulated phone">
      <h2>Simulated phone</h2>
      <p>
        The app is real; Screen Time and the calendars are stand-ins. Nothing on this computer is blocked.
      </p>
      <p role="status">
        Picked apps: <strong>{controls.isShielded() ? 'shielded' : 'not shielded'}</strong>
      </p>
      <label>
        Clock, {format(controls.now(), 'EEEE')}
        <input
          type="datetime-local"
          value={format(controls.now(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) =>
            Date.parse(target.value) > 0 && controls.setClock(Date.parse(target.value))
          }
        />
      </label>
      <div className="buttons">
        {Object.entries(JUMPS).map(([label, jump]) => (
          <button key={label} onClick={() => controls.setClock(jump(controls.now()))}>
            {label}
          </button>
        ))}
      </div>
      <button onClick={() => controls.setScreenTimeAccess(!controls.hasScreenTime())}>
        {controls.hasScreenTime() ? 'Revoke Screen Time' : 'Turn Screen Time on'}
      </button>
      <button onClick={() => controls.setCalendarAccess(!controls.hasCalendars())}>
        Turn calendars {controls.hasCalendars() ? 'off' : 'on'}
      </button>
      <button onClick={() => controls.setAccount(!controls.hasAccount())}>
        {controls.hasAccount() ? 'Remove' : 'Restore'} the calendar account
      </button>
      <button onClick={() => controls.setListing(!controls.hasListing())}>
        {controls.hasListing() ? 'List no calendars' : 'List the calendars again'}
      </button>
    </aside>
  );
}

/** The browser's page: the app at a phone's width, and the panel beside or below it. */
export function SimulatedFrame({ children }) {
  const dialog = useStore(phoneState, (state) => state.dialog);
  return (
    <div className="desk">
      <main className="phone">
        {children}
        {dialog && <SystemDialog dialog={dialog} />}
      </main>
      <Panel />
    </div>
  );
}
