import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import identity from '../../identity.json';
import { onboard, openTab, tap } from './user';

jest.mock('expo-linking');

test.each(['', 'https://example.org/privacy'])(
  'Settings links to the privacy policy at "%s", if any',
  async (url) => {
    identity.privacyPolicyUrl = url;
    await onboard();
    await openTab('Settings');
    expect(screen.queryAllByText('Privacy policy')).toHaveLength(url ? 1 : 0);
    if (url) await tap('Privacy policy');
    expect(openURL.mock.calls).toEqual(url ? [[url]] : []);
  },
);
