import { render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { NewestRootOnly } from './newest-root-only';

function renderRoot(name: string, events: string[]) {
  function TestApp() {
    useEffect(() => {
      events.push(`start ${name}`);
      return () => void events.push(`stop ${name}`);
    }, []);
    return null;
  }
  return render(<NewestRootOnly><TestApp /></NewestRootOnly>);
}

it('stops the app of an older root before it starts the newer one', () => {
  const events = [];

  renderRoot('launcher', events);
  renderRoot('home', events);

  expect(events).toEqual(['start launcher', 'stop launcher', 'start home']);
});

it('returns to the older root when the newer one is destroyed', () => {
  const events = [];
  renderRoot('launcher', events);

  renderRoot('home', events).unmount();

  expect(events.slice(-2)).toEqual(['stop home', 'start launcher']);
});
