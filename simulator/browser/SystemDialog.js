import { useState } from 'react';
import { PICKER_ITEMS } from './sampleData';

const QUESTIONS = {
  screenTime: 'Allow Work Blocker to use Screen Time?',
  calendar: 'Allow Work Blocker to read your calendars?',
};

const OTHER_APPS = {
  settings: 'An iPhone opens its Settings app now. Here, use the panel beside the phone.',
  safari: 'An iPhone opens the page in its browser now.',
};

function Picker({ tickedIds, answer }) {
  const [ticked, setTicked] = useState(tickedIds);
  const toggle = (id) =>
    setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  return (
    <>
      {PICKER_ITEMS.map(({ id, kind, name }) => (
        <label key={id}>
          <input type="checkbox" checked={ticked.includes(id)} onChange={() => toggle(id)} /> {name} ({kind})
        </label>
      ))}
      <div className="buttons">
        <button onClick={() => answer(null)}>Cancel</button>
        <button onClick={() => answer(PICKER_ITEMS.filter(({ id }) => ticked.includes(id)))}>Done</button>
      </div>
    </>
  );
}

/** Stands where iOS would show a dialog of its own. */
export const SystemDialog = ({ dialog }) => (
  <div className="system-backdrop">
    <div className="system-dialog" role="dialog" aria-label="Simulated system dialog">
      <strong>Simulated system dialog</strong>
      {dialog.kind === 'picker' && <Picker {...dialog} />}
      {dialog.kind in OTHER_APPS && (
        <>
          <p>{OTHER_APPS[dialog.kind]}</p>
          <button onClick={dialog.answer}>OK</button>
        </>
      )}
      {dialog.kind in QUESTIONS && (
        <>
          <p>{QUESTIONS[dialog.kind]}</p>
          <div className="buttons">
            <button onClick={() => dialog.answer(false)}>Don’t allow</button>
            <button onClick={() => dialog.answer(true)}>Allow</button>
          </div>
        </>
      )}
    </div>
  </div>
);
