import Constants from 'expo-constants';
import { readServerUrls } from './serverUrls';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it.each(['http://api.example.org', undefined])('rejects the API URL %s', (apiUrl) => {
  Constants.expoConfig.extra = { apiUrl, appUrl: 'https://app.example.org' };

  expect(readServerUrls).toThrow('API_URL must be set to an https:// URL');
});
