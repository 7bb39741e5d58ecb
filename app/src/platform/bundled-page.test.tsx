import { act, render, waitFor } from '@testing-library/react-native';
import { BundledPage } from './bundled-page';

const mockLoads = [];
jest.mock('react-native-webview', () => ({
  WebView(props) {
    jest.requireActual('react').useState(() => mockLoads.push(props));
    return null;
  },
}));

const page = () => ({ downloadAsync: async () => ({ localUri: 'file:///page.html' }) });
const KILLED =
  process.env.EXPO_OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';

test('a killed page is loaded anew, unless it is killed again at once', async () => {
  const onFailure = jest.fn();
  render(
    <BundledPage
      ref={null}
      title="Plans"
      page={page}
      onMessage={jest.fn()}
      onFailure={onFailure}
    />,
  );
  await waitFor(() => expect(mockLoads).toHaveLength(1), { timeout: 20_000 });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  act(() => mockLoads[0][KILLED]());
  expect([mockLoads.length, onFailure.mock.calls.length]).toEqual([2, 0]);
  act(() => mockLoads[1][KILLED]());
  expect([mockLoads.length, onFailure.mock.calls.length]).toEqual([2, 1]);
});
