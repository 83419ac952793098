import samples from '../seed/links/samples.json';
import { simulateShare } from './services/fakeIncomingShares';

/** Shares a sample link to the app, as the system's share sheet would. */
export function SampleLinks() {
  return (
    <label>
      Share a sample link to the app
      <select value="" onChange={(event) => simulateShare(event.target.value)}>
        <option value="" disabled>
          Choose a link…
        </option>
        {Object.values(samples).map(({ label, text }) => (
          <option key={label} value={text}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
