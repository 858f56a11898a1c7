import {writeFile} from '@dr.pogodin/react-native-fs';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {WebView, type WebViewProps} from 'react-native-webview';
import {playerPage} from '../../../rules/player-page';
import type {MediaSource, VideoViewProps} from '../media';
import {PLAYER_PAGE} from './media-folder';

const FILE_SCHEME = 'file://';

function Player(
  props: WebViewProps & {source: MediaSource; onError: () => void},
): ReactElement {
  return (
    <WebView
      {...props}
      onHttpError={props.onError}
      // The web view would open an address outside this list in the system's browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) =>
        url === props.source.uri || url.startsWith(FILE_SCHEME)
      }
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

/** A web view plays a stored file only from a page that lies beside it. */
function StoredVideo({
  label,
  source: {uri},
  onError,
}: VideoViewProps): ReactElement | null {
  const folder = uri.slice(0, uri.lastIndexOf('/') + 1);
  const page = folder + PLAYER_PAGE;
  const [writtenFor, setWrittenFor] = useState<string>();
  useEffect(() => {
    writeFile(
      page.slice(FILE_SCHEME.length),
      playerPage(uri.slice(folder.length)),
    ).then(() => setWrittenFor(uri), onError);
  }, [uri, folder, page, onError]);

  return writtenFor === uri ? (
    <Player
      aria-label={label}
      source={{uri: page}}
      allowFileAccess
      allowingReadAccessToURL={folder}
      onError={onError}
    />
  ) : null;
}

export function VideoView(props: VideoViewProps): ReactElement {
  const {label, source, onError} = props;
  return source.uri.startsWith(FILE_SCHEME) ? (
    <StoredVideo {...props} />
  ) : (
    <Player
      aria-label={label}
      source={{...source, uri: `${source.uri}/player`}}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  player: {backgroundColor: 'transparent'},
});
