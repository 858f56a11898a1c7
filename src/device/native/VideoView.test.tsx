import {writeFile} from '@dr.pogodin/react-native-fs';
import {render, screen} from '@testing-library/react-native';
import {VideoView} from './VideoView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  writeFile: jest.fn(async () => {}),
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

async function webViewFor(source) {
  render(<VideoView label="Video" source={source} onError={jest.fn()} />);
  return (await screen.findByLabelText('Video')).props;
}

test('a video at the server plays in its player page, which can go nowhere else', async () => {
  const uri = 'https://linefolio.test/media/a';
  const headers = {authorization: 'Bearer token'};
  const {source, onShouldStartLoadWithRequest: mayLoad} = await webViewFor({
    uri,
    headers,
  });

  expect(source).toEqual({uri: `${uri}/player`, headers});
  expect(mayLoad({url: source.uri})).toBe(true);
  expect(mayLoad({url: 'https://hotel.test/sign-in'})).toBe(false);
});

test('a stored video plays in a page that is written beside it', async () => {
  expect(await webViewFor({uri: 'file:///media/riley/a.mp4'})).toMatchObject({
    source: {uri: 'file:///media/riley/player.html'},
    allowingReadAccessToURL: 'file:///media/riley/',
    allowFileAccess: true,
    allowsInlineMediaPlayback: true,
  });
  expect(writeFile).toHaveBeenCalledWith(
    '/media/riley/player.html',
    expect.stringContaining('<video src="a.mp4"'),
  );
});
